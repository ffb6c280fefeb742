import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../destinations';

export function DownloadsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Row icon="download-outline" label={t('media.downloads')} onPress={() => navigation.navigate('Downloads')} />;
}
