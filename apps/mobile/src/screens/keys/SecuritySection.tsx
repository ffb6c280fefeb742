import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../destinations';

const ROWS = [
  { screen: 'Devices', icon: 'laptop-outline', label: 'keys.devices' },
  { screen: 'RecoveryCode', icon: 'key-outline', label: 'keys.codeAndBackup' },
  { screen: 'ChangePassword', icon: 'lock-closed-outline', label: 'keys.changePassword' },
  { screen: 'PinSettings', icon: 'keypad-outline', label: 'keys.appLock' },
] as const;

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('keys.section')}>
      {ROWS.map(({ screen, icon, label }) => (
        <Row key={screen} icon={icon} label={t(label)} onPress={() => navigation.navigate(screen)} />
      ))}
    </Section>
  );
}
