import { peopleRoutes } from '@kosher/types/people';
import type { Person } from '@kosher/types/users';
import { useTranslation } from 'react-i18next';
import { askFirst } from '../../components/ui/Confirm';
import { isolate } from '../../i18n/languages';
import { RELATION_ROUTES } from '../accounts/connection';
import { useTask } from '../api';
import { useClient } from '../client';

export type RelationStep = 'befriend' | 'unfriend' | 'block' | 'unblock';

export function useRelationSteps(person: Pick<Person, 'id' | 'displayName'>) {
  const { t } = useTranslation();
  const { api } = useClient();
  const task = useTask((step: RelationStep) => api.call(peopleRoutes[step], { id: person.id }), {
    refresh: RELATION_ROUTES,
  });

  async function askThenTake(step: 'unfriend' | 'block') {
    const agreed = await askFirst({
      title: t(`accounts.${step}Title`, { name: isolate(person.displayName) }),
      body: step === 'block' ? t('accounts.blockBody') : undefined,
      action: t(`accounts.${step}`),
      danger: true,
    });
    if (agreed) task.mutate(step);
  }

  return { take: task.mutate, askThenTake, running: task.isPending ? task.variables : null };
}
