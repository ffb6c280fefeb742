import { notificationRoutes } from '@kosher/types/notifications';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { BELL_ROUTES } from '../../hooks/accounts/connection';
import { useAction, usePages } from '../../hooks/api';
import { useOpenBellItem } from '../../hooks/bell';
import { useNow } from '../../hooks/client';
import { timeSince } from '../../i18n/format';
import { isolate } from '../../i18n/languages';
import { KIND_ICONS } from './kind-icons';

export function Bell({ navigation }: ScreenProps<'Bell'>) {
  const { t } = useTranslation();
  const now = useNow();
  const pages = usePages(notificationRoutes.list, {});
  const markRead = useAction(notificationRoutes.markRead, { refresh: BELL_ROUTES });
  const open = useOpenBellItem();
  const actions = (
    <>
      <IconButton icon="checkmark-done" label={t('accounts.markAllRead')} onPress={() => markRead.mutate({})} />
      <IconButton
        icon="options-outline"
        label={t('accounts.bellPreferences')}
        onPress={() => navigation.navigate('BellPreferences')}
      />
    </>
  );
  return (
    <Screen scroll={false} title={t('accounts.bell')} actions={actions}>
      <PagedList
        pages={pages}
        empty={{ icon: 'notifications-outline', title: t('accounts.bellEmpty'), body: t('accounts.bellEmptyHint') }}
        renderItem={(item) => (
          <Card flush>
            <Row
              icon={KIND_ICONS[item.kind]}
              label={t(`bellKinds.${item.kind}`)}
              detail={[item.from && isolate(item.from.displayName), timeSince(item.createdAt, now)]
                .filter(Boolean)
                .join(' · ')}
              end={
                item.read ? undefined : (
                  <Stack>
                    <Tag label={t('accounts.unread')} />
                  </Stack>
                )
              }
              onPress={() => open(item)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
