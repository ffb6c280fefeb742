import type { NotificationKind } from '@kosher/types/notifications';
import type { IconName } from '../../components/ui/Icon';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  liveStarted: 'radio-outline',
  liveShared: 'share-social-outline',
  liveReminder: 'alarm-outline',
  call: 'call-outline',
  missedCall: 'call-outline',
  comment: 'chatbubble-outline',
  wise: 'bulb-outline',
  friendRequest: 'person-add-outline',
  friendAccepted: 'people-outline',
  promotion: 'pricetag-outline',
  moderation: 'shield-outline',
  support: 'help-buoy-outline',
  privacy: 'lock-closed-outline',
};
