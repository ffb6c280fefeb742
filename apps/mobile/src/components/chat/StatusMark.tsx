import type { ChatMessage } from '@kosher/sdk/chat/types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { Icon, type IconName } from '../ui/Icon';

// Each has a shape of its own, so that none depends on colour.
const MARKS: Record<ChatMessage['status'], IconName> = {
  queued: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
};

export function StatusMark({ status, color }: { status: ChatMessage['status']; color: ColorName }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.${status}`)}>
      <Icon name={MARKS[status]} size={16} color={color} />
    </View>
  );
}
