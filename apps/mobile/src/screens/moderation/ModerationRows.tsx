import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Row';
import type { SlotProps } from '../../contributions';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { ReportItem } from './ReportItem';

export function ModerationRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useAccount().role !== 'moderator') return null;
  return (
    <Row
      icon="shield-checkmark-outline"
      label={t('moderation.title')}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

export function ReportProfileRow({ person, close }: SlotProps['profileOptions']) {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <Row icon="flag-outline" label={t('moderation.report')} onPress={() => setReporting(true)} />
      {reporting && <ReportItem target={{ targetType: 'user', targetId: person.id }} onClose={close} />}
    </>
  );
}
