import { notificationRoutes } from '@kosher/types/notifications';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { useAppNavigation } from '../../destinations';
import { useReply } from '../../hooks/api';

export function BellButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useReply(notificationRoutes.unread, {}).data?.count ?? 0;
  const label = count > 0 ? t('accounts.bellUnread', { count }) : t('accounts.bell');
  return (
    <IconButton icon="notifications-outline" label={label} count={count} onPress={() => navigation.navigate('Bell')} />
  );
}
