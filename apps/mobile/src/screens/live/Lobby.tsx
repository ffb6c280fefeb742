import { zodResolver } from '@hookform/resolvers/zod';
import { LIVE_LIMITS, liveRoutes, type LiveSession } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceNotice } from '../../components/calls/DeviceNotice';
import { DeviceKeys } from '../../components/live/DeviceKeys';
import { Picture } from '../../components/live/Picture';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Inline } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Note } from '../../components/ui/States';
import { useAccount } from '../../hooks/account';
import { useRefresh, useTask } from '../../hooks/api';
import { useClient, useLink } from '../../hooks/client';
import { useBroadcasts } from '../../hooks/live/broadcasts';
import type { Devices } from '../../hooks/live/devices';
import { isolate } from '../../i18n/languages';
import { radius } from '../../themes/scales';
import { RestWarning } from '../sabbath/RestWarning';

const titleForm = liveEvents.start.input.pick({ title: true });

interface LobbyProps {
  devices: Devices;
  webinarId?: string;
  onStarted: (live: LiveSession) => void;
}

/** Before going on air: a look at yourself, and a title. */
export function Lobby({ devices, webinarId, onStarted }: LobbyProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { realtime } = useClient();
  const online = useLink() === 'online';
  const refresh = useRefresh();
  const own = useBroadcasts().data?.items.filter(({ host }) => host.id === account.id) ?? [];
  const running = own.find(({ status }) => status === 'live');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleForm),
    values: { title: own.find(({ id }) => id === webinarId)?.title ?? '' },
  });
  const { microphone, camera, cameraOn } = devices;
  const start = useTask((title: string) => realtime.request(liveEvents.start, { id: webinarId, title, camera: cameraOn }), {
    onSuccess: onStarted,
    // It may have started though the answer was lost, and then it can be continued.
    onError: () => void refresh(liveRoutes.list),
  });

  const blocker = microphone.failure ?? (camera.failure?.reason === 'refused' ? camera.failure : undefined);
  if (blocker) {
    return (
      <Screen title={t('live.goLive')}>
        <DeviceNotice failure={blocker}>
          {blocker.device === 'camera' && <Button kind="secondary" label={t('live.goOnWithSound')} onPress={() => devices.setWantsCamera(false)} />}
          <Button kind="secondary" label={t('common.retry')} onPress={devices.retry} />
        </DeviceNotice>
      </Screen>
    );
  }

  const ready = online && microphone.track !== undefined;
  const submit = handleSubmit(({ title }) => ready && !start.isPending && start.mutate(title));
  const footer = (
    <>
      <FailureNote error={start.error} />
      <Button
        icon={online ? 'radio-outline' : 'cloud-offline-outline'}
        label={online ? t(running ? 'live.resume' : 'live.start') : t('common.noConnection')}
        disabled={!ready}
        busy={start.isPending}
        onPress={running ? () => onStarted(running) : submit}
      />
    </>
  );
  const keys = (
    <Inline justify="center">
      <DeviceKeys devices={devices} />
    </Inline>
  );
  return (
    <Screen title={t('live.goLive')} footer={footer}>
      <RestWarning />
      {running ? (
        <Note tone="warning" icon="radio-outline" text={t('live.stillRunning', { title: isolate(running.title) })} />
      ) : (
        <FormField control={control} name="title" label={t('live.titleField')} placeholder={t('live.titleExample')} maxLength={LIVE_LIMITS.title} onSubmitEditing={() => void submit()} />
      )}
      <View style={styles.preview}>
        <Picture host={account} video={camera.track} mirror={devices.mirrored} footer={keys} />
      </View>
      {camera.failure && <Note tone="warning" icon="videocam-off-outline" text={t('live.noCamera')} />}
      <Note icon="lock-closed-outline" text={t('live.friendsOnly')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, minHeight: 180, borderRadius: radius.lg, overflow: 'hidden' } });
