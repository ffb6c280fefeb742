import type { LiveRoom } from '@kosher/sdk/live/room';
import { liveRoutes, type Restriction } from '@kosher/types/live';
import type { Person } from '@kosher/types/users';
import { useTranslation } from 'react-i18next';
import { askFirst } from '../../components/ui/Confirm';
import { isolate } from '../../i18n/languages';
import { useTask } from '../api';

/** Mutes, bans or frees a viewer. A ban asks first, so close any sheet before it. */
export function useRestrict(room: LiveRoom) {
  const { t } = useTranslation();
  const task = useTask(
    async ([viewer, restriction]: [Pick<Person, 'id' | 'displayName'>, Restriction | null]) => {
      const question = { title: t('live.banTitle', { name: isolate(viewer.displayName) }), body: t('live.banBody') };
      if (restriction === 'banned' && !(await askFirst({ ...question, action: t('live.ban'), danger: true }))) return;
      await room.restrict(viewer.id, restriction);
    },
    { refresh: [liveRoutes.audience] },
  );
  return (viewer: Pick<Person, 'id' | 'displayName'>, restriction: Restriction | null) => task.mutate([viewer, restriction]);
}
