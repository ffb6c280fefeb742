import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Digits } from '../../components/keys/Digits';
import { QrCode } from '../../components/keys/QrCode';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Loaded, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useNow } from '../../hooks/client';
import { runningTime } from '../../i18n/format';

/** The app's own scheme, so that a phone's camera opens the app and the secret never reaches a server. */
const approvalLink = (secret: string) => `koshersocial://devices/approve?secret=${secret}`;

export function AwaitApproval({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const now = useNow(1_000);
  const { mutate: ask, data, error } = useTask(() => actions.requestApproval(), { onError: () => undefined });
  useEffect(() => ask(), [ask]);

  return (
    <Screen title={t('keys.askApproval')} onBack={onBack}>
      <Loaded query={{ data, error, refetch: () => ask() }}>
        {({ secret, expiresAt }) =>
          Date.parse(expiresAt) <= now ? (
            <EmptyCard
              icon="time-outline"
              title={t('keys.approvalExpired')}
              action={{ label: t('keys.approvalAgain'), onPress: () => ask() }}
            />
          ) : (
            <>
              <Text color="muted">{t('keys.approvalSteps')}</Text>
              <Digits digits={secret} label={t('keys.approvalDigits')} groupSize={5} groupsPerLine={3} />
              <Note
                icon="time-outline"
                text={t('keys.approvalWaiting', { time: runningTime((Date.parse(expiresAt) - now) / 1000) })}
              />
              <Stack align="center">
                <Text center aria-hidden size="small" color="muted">
                  {t('keys.approvalScan')}
                </Text>
                <QrCode text={approvalLink(secret)} label={t('keys.approvalScan')} />
              </Stack>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
