import { profileRoutes } from '@kosher/types/profile';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { Row, SwitchRow } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/api';
import { NextWindowContext } from '../../hooks/sabbath/rest';
import { israelTime } from '../../i18n/israel-time';
import { space } from '../../themes/scales';

export function SabbathSettings() {
  const { t } = useTranslation();
  const { rabbeinuTam } = useAccount();
  const next = use(NextWindowContext);
  const update = useAction(profileRoutes.update, { refresh: [profileRoutes.read] });
  if (!next) return null;
  return (
    <Section title={t('sabbath.nextWindow')}>
      <Row icon="flame-outline" label={t('sabbath.begins')} detail={israelTime(next.start)} />
      <Row icon="moon-outline" label={t('sabbath.ends')} detail={israelTime(next.end)} />
      <SwitchRow icon="time-outline" label={t('sabbath.rabbeinuTam')} detail={t('sabbath.rabbeinuTamDetail')} value={rabbeinuTam} onChange={(value) => update.mutate({ rabbeinuTam: value })} />
      <Text size="small" color="muted" style={{ padding: space.lg, paddingTop: space.xs }}>
        {t('sabbath.notALuach')}
      </Text>
    </Section>
  );
}
