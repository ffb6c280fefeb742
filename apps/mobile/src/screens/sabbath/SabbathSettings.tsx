import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { NextWindowContext } from '../../hooks/sabbath/rest';
import { israelTime } from '../../i18n/israel-time';
import { space } from '../../themes/scales';

export function SabbathSettings() {
  const { t } = useTranslation();
  const next = use(NextWindowContext);
  if (!next) return null;
  return (
    <Section title={t('sabbath.nextWindow')}>
      <Row icon="flame-outline" label={t('sabbath.begins')} detail={israelTime(next.start)} />
      <Row icon="moon-outline" label={t('sabbath.ends')} detail={israelTime(next.end)} />
      <Text size="small" color="muted" style={{ padding: space.lg, paddingTop: space.xs }}>
        {t('sabbath.notALuach')}
      </Text>
    </Section>
  );
}
