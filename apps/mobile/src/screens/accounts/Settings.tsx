import { useTranslation } from 'react-i18next';
import { AreaAndSabbath } from '../../components/accounts/AreaAndSabbath';
import { Slot } from '../../components/Slot';
import { Card, Section } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { Row, SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useSaveProfile } from '../../hooks/accounts/save-profile';
import { useSignOut } from '../../hooks/sign-out';
import { DisplaySettings } from './DisplaySettings';
import { OwnCard } from './OwnCard';

const PRIVACY_SWITCHES = [
  { field: 'isPrivate', phrase: 'private', icon: 'lock-closed-outline' },
  { field: 'discoverable', phrase: 'discoverable', icon: 'search-outline' },
  { field: 'friendsOnly', phrase: 'friendsOnly', icon: 'people-outline' },
] as const satisfies { field: string; phrase: string; icon: IconName }[];

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const saving = useSaveProfile();
  const { askThenSignOut } = useSignOut();
  return (
    <Screen title={t('accounts.settings')}>
      <OwnCard />
      <Section title={t('accounts.account')}>
        <Row
          icon="person-outline"
          label={t('accounts.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Row
          icon="notifications-outline"
          label={t('accounts.bellPreferences')}
          onPress={() => navigation.navigate('BellPreferences')}
        />
        <Slot of="accountRows" />
      </Section>
      <AreaAndSabbath value={account} onChange={saving.mutate} />
      <Section title={t('accounts.privacy')}>
        {PRIVACY_SWITCHES.map(({ field, phrase, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            label={t(`accounts.${phrase}`)}
            detail={t(`accounts.${phrase}Hint`)}
            value={account[field]}
            onChange={(on) => saving.mutate({ [field]: on })}
          />
        ))}
        <Row icon="ban-outline" label={t('accounts.blocked')} onPress={() => navigation.navigate('Blocked')} />
        <Row icon="document-text-outline" label={t('accounts.notice')} onPress={() => navigation.navigate('Notice')} />
        <Slot of="privacyRows" />
      </Section>
      <Slot of="settingsSections" />
      <DisplaySettings />
      <Card flush>
        <Row danger icon="log-out-outline" label={t('accounts.signOut')} onPress={askThenSignOut} />
      </Card>
    </Screen>
  );
}
