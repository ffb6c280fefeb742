import type { Relation } from '@kosher/types/people';
import type { Person } from '@kosher/types/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useRelationSteps, type RelationStep } from '../../hooks/people/relation';
import type { PhraseKey } from '../../i18n';

const NEXT_STEPS: Record<Relation, [step: RelationStep, label: PhraseKey][]> = {
  self: [],
  friend: [],
  none: [['befriend', 'accounts.addFriend']],
  requested: [['unfriend', 'accounts.cancelRequest']],
  asksMe: [
    ['befriend', 'accounts.accept'],
    ['unfriend', 'accounts.decline'],
  ],
  blocked: [['unblock', 'accounts.unblock']],
};

export function RelationButtons({ person, relation }: { person: Person; relation: Relation }) {
  const { t } = useTranslation();
  const { take, running } = useRelationSteps(person);
  return NEXT_STEPS[relation].map(([step, label], position) => (
    // Keyed by position, so that the keypad's focus stays when "Add friend" becomes "Cancel request".
    <Button
      compact
      key={position}
      kind={step === 'befriend' ? 'primary' : 'secondary'}
      label={t(label)}
      busy={running === step}
      onPress={() => take(step)}
    />
  ));
}
