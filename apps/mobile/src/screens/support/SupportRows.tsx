import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../destinations';

export function SupportRows() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Row icon="help-buoy-outline" label={t('support.title')} onPress={() => navigation.navigate('Support')} />;
}
