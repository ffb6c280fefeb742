import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Mark } from '../../components/accounts/Mark';
import { Slot } from '../../components/Slot';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useClient, useWatch } from '../../hooks/client';
import { usePreferences } from '../../hooks/preferences';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { canChooseServer } from '../../platform/address';
import { space } from '../../themes/scales';
import { CredentialsForm } from './CredentialsForm';
import { ServerAddress } from './ServerAddress';

export function Welcome() {
  const { t } = useTranslation();
  const { auth, baseUrl } = useClient();
  const session = useWatch(auth.state);
  const { language, change } = usePreferences();
  const [joining, setJoining] = useState(false);
  const other = language === 'he' ? 'en' : 'he';

  return (
    <Screen>
      <Button
        compact
        kind="quiet"
        icon="language-outline"
        label={LANGUAGE_NAMES[other]}
        onPress={() => change({ language: other })}
        style={styles.language}
      />
      <Stack gap="lg" justify="center" style={styles.column}>
        <Stack align="center" gap="sm">
          <Mark />
          <Text center role="heading" size="display" weight="bold" maxScale={1.25}>
            {t('accounts.welcomeFirstLine')}
            {'\n'}
            <Text center size="display" weight="bold" color="accent" maxScale={1.25}>
              {t('accounts.welcomeSecondLine')}
            </Text>
          </Text>
          <Text center color="muted">
            {t('accounts.tagline')}
          </Text>
        </Stack>
        {session.status === 'signedOut' && session.rejectedUserId ? (
          <Note tone="warning" text={t('accounts.sessionEnded')} />
        ) : null}
        {baseUrl !== '' && (
          <>
            <CredentialsForm joining={joining} />
            <Stack gap="xs">
              <Button
                kind="secondary"
                label={t(joining ? 'accounts.toSignIn' : 'accounts.toSignUp')}
                onPress={() => setJoining(!joining)}
              />
              {!joining && <Slot of="welcomeLinks" />}
            </Stack>
          </>
        )}
        {canChooseServer && <ServerAddress />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.sm,
    paddingBottom: space.xxxl,
  },
});
