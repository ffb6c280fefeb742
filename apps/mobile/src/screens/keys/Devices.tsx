import type { OwnDevice } from '@kosher/types/keys';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import { Stack } from '../../components/ui/Layout';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import type { ScreenProps } from '../../destinations';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useNow } from '../../hooks/client';
import { useDevices } from '../../hooks/keys/queries';
import { timeSince } from '../../i18n/format';
import { isolate } from '../../i18n/languages';

const COMPUTER = /Windows|macOS|Linux|Chrome OS/;

function DeviceCard({ device }: { device: OwnDevice & { current: boolean } }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const when = timeSince(device.lastSeenAt, useNow());
  const title = t('keys.removeNamed', { name: isolate(device.name) });
  const remove = useTask(async () => {
    if (!(await askFirst({ title, body: t('keys.removeBody'), action: t('keys.remove'), danger: true }))) return;
    await actions.revokeDevice(device.id);
    showToast(t('keys.removed'));
  });
  const seen = t(device.signedIn ? 'keys.lastUsed' : 'keys.signedOutDevice', { when });
  return (
    <Card flush role="listitem">
      <Row
        icon={COMPUTER.test(device.name) ? 'laptop-outline' : 'phone-portrait-outline'}
        label={isolate(device.name)}
        detail={device.current ? t('keys.thisDevice') : seen}
        end={
          device.current ? null : (
            <Button
              compact
              kind="secondary"
              label={t('keys.remove')}
              aria-label={title}
              busy={remove.isPending}
              onPress={() => remove.mutate()}
            />
          )
        }
      />
    </Card>
  );
}

export function Devices({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('keys.devices')}>
      <Text color="muted">{t('keys.devicesBody')}</Text>
      <Loaded query={useDevices()}>
        {({ devices }) => (
          <>
            <Stack role="list" gap="sm">
              {devices.map((device) => (
                <DeviceCard key={device.id} device={device} />
              ))}
            </Stack>
            <Button icon="add" label={t('keys.approveTitle')} onPress={() => navigation.navigate('ApproveDevice')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
