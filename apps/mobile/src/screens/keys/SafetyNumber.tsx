import type { ContactSafety } from '@kosher/sdk/identity/types';
import { peopleRoutes } from '@kosher/types/people';
import { useTranslation } from 'react-i18next';
import { Digits } from '../../components/keys/Digits';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Loaded, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useReply, useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useSafety } from '../../hooks/keys/queries';
import { isolate } from '../../i18n/languages';

function Comparison({ safety: { userId, number, trust, changedAt } }: { safety: ContactSafety }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const name = isolate(useReply(peopleRoutes.profile, { id: userId }).data?.displayName ?? t('keys.otherPerson'));
  const verify = useTask((verified: boolean) => actions.setVerified(userId, number, verified));
  return (
    <>
      {changedAt !== null && <Note tone="warning" text={t('keys.keyChanged', { name })} />}
      <Text color="muted">{t('keys.safetyBody', { name })}</Text>
      <Digits digits={number} label={t('keys.safetyNumber')} groupSize={5} groupsPerLine={3} />
      <Card flush>
        <SwitchRow
          icon={trust === 'verified' ? 'shield-checkmark' : 'shield-outline'}
          label={t('keys.safetyMatches')}
          detail={t('keys.safetyMatchesDetail')}
          value={trust === 'verified'}
          onChange={verify.mutate}
        />
      </Card>
      <Note text={t('keys.safetyRotation')} />
    </>
  );
}

export function SafetyNumber({ route }: ScreenProps<'SafetyNumber'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('keys.safetyNumber')}>
      <Loaded query={useSafety(route.params.userId)}>
        {(safety) =>
          safety ? (
            <Comparison safety={safety} />
          ) : (
            <EmptyCard icon="shield-outline" title={t('keys.noSafetyNumber')} body={t('errors.NO_KEYS_YET')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
