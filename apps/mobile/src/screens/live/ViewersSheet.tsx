import type { LiveRoom } from '@kosher/sdk/live/room';
import { liveRoutes, type Attendee } from '@kosher/types/live';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { Sheet } from '../../components/ui/Sheet';
import { usePages } from '../../hooks/api';
import { useRestrict } from '../../hooks/live/restrict';

const REFRESH_MS = 5_000;

export function ViewersSheet({ room, onClose }: { room: LiveRoom; onClose: () => void }) {
  const { t } = useTranslation();
  const viewers = usePages(liveRoutes.audience, { id: room.id }, { refetchInterval: REFRESH_MS });
  const restrict = useRestrict(room);

  function ban(viewer: Attendee) {
    onClose();
    restrict(viewer, 'banned');
  }
  const actionsFor = (viewer: Attendee) => (
    <>
      {viewer.restriction ? (
        <Button compact kind="secondary" label={t('live.lift')} onPress={() => restrict(viewer, null)} />
      ) : (
        <IconButton icon="volume-mute-outline" label={t('live.muteViewer')} onPress={() => restrict(viewer, 'muted')} />
      )}
      {viewer.restriction !== 'banned' && <IconButton icon="ban-outline" color="danger" label={t('live.ban')} onPress={() => ban(viewer)} />}
    </>
  );
  return (
    <Sheet open scroll={false} title={t('live.viewers')} onClose={onClose}>
      <PagedList
        pages={viewers}
        empty={{ icon: 'eye-outline', title: t('live.noViewers'), body: t('live.noViewersBody') }}
        renderItem={(viewer) => <PersonRow person={viewer} detail={t(`live.${viewer.restriction ?? 'watching'}`)} end={actionsFor(viewer)} />}
      />
    </Sheet>
  );
}
