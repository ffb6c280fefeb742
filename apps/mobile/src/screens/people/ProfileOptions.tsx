import type { PersonProfile } from '@kosher/types/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../components/Slot';
import { IconButton } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useRelationSteps } from '../../hooks/people/relation';

export function ProfileOptions({ person }: { person: PersonProfile }) {
  const { t } = useTranslation();
  const { askThenTake } = useRelationSteps(person);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choose = (step: 'unfriend' | 'block') => () => {
    close();
    return askThenTake(step);
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.options')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={person.displayName} onClose={close}>
        <Slot of="profileOptions" props={{ person, close }} />
        {person.relation === 'friend' && (
          <Row danger icon="person-remove-outline" label={t('accounts.unfriend')} onPress={choose('unfriend')} />
        )}
        {person.relation !== 'blocked' && (
          <Row danger icon="ban-outline" label={t('accounts.block')} onPress={choose('block')} />
        )}
      </Sheet>
    </>
  );
}
