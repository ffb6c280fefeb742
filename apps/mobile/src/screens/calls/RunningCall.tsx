import type { Call } from '@kosher/sdk/calls/call';
import type { CallView } from '@kosher/sdk/calls/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceNotice } from '../../components/calls/DeviceNotice';
import { PersonAvatar } from '../../components/ui/Avatar';
import { Tag } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Inline, Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FailureNote } from '../../components/ui/States';
import { Text, UserText } from '../../components/ui/Text';
import { useTone } from '../../hooks/calls/sound';
import { useNow, useWatch } from '../../hooks/client';
import { runningTime } from '../../i18n/format';
import { DeviceFailure } from '../../platform/device-failure';
import { StreamView } from '../../platform/stream-view';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { RestWarning } from '../sabbath/RestWarning';
import { AnswerKeys, InCallKeys } from './CallKeys';

function Status({ call, view: { phase, connectedAt } }: { call: Call; view: CallView }) {
  const { t } = useTranslation();
  const now = useNow(1_000);
  if (phase === 'over') return null;
  const incoming = call.video ? 'incomingVideo' : 'incomingVoice';
  return (
    <Inline wrap justify="center">
      <Text center role="status" aria-live="polite" color={phase === 'reconnecting' ? 'warning' : 'muted'}>
        {t(`calls.${phase === 'incoming' ? incoming : phase}`)}
      </Text>
      {connectedAt !== null && <Text color="muted">{runningTime(Math.max(0, now - connectedAt) / 1_000)}</Text>}
    </Inline>
  );
}

export function RunningCall({ call }: { call: Call }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useWatch(call.view);
  const { phase, camera, remote, problem } = view;
  // Nobody is shown a picture that they did not agree to see.
  const [videoChosen, setVideoChosen] = useState(call.video && phase !== 'incoming');
  const watching = remote.cameraOn && (videoChosen || camera !== null);
  useTone(phase === 'incoming' ? 'ring' : phase === 'ringing' ? 'ringback' : null);

  const keys = phase === 'incoming' ? <AnswerKeys call={call} onVideoChosen={() => setVideoChosen(true)} /> : <InCallKeys call={call} />;
  return (
    <Screen footer={keys}>
      <RestWarning />
      <Stack gap="xs" align="center">
        <UserText center role="heading" size="heading" weight="bold" maxScale={1.25} numberOfLines={2}>
          {call.peer.displayName}
        </UserText>
        <Status call={call} view={view} />
        <View>
          <Tag tone="muted" icon={remote.muted ? 'mic-off-outline' : 'lock-closed-outline'} label={t(remote.muted ? 'calls.peerMuted' : 'calls.encrypted')} />
        </View>
      </Stack>
      {problem instanceof DeviceFailure ? (
        <DeviceNotice failure={problem}>
          {problem.device === 'camera' && <Button kind="secondary" label={t('calls.carryOnByVoice')} onPress={() => call.setCamera(null)} />}
        </DeviceNotice>
      ) : (
        <Stack grow align="center" justify="center" style={styles.stage}>
          <FailureNote error={problem} />
          {watching ? <StreamView testID="remote-video" video={remote.video} fit="contain" style={styles.remote} /> : <PersonAvatar person={call.peer} size={112} />}
          {remote.cameraOn && !watching && <Button kind="secondary" icon="eye-outline" label={t('calls.showVideo')} onPress={() => setVideoChosen(true)} />}
          {camera && <StreamView onTop testID="own-video" video={camera.track} mirror={camera.facing === 'user'} style={styles.own} />}
        </Stack>
      )}
      <StreamView testID="remote-audio" audio={remote.audio} />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { minHeight: 170, borderRadius: radius.lg, overflow: 'hidden' },
  remote: { ...StyleSheet.absoluteFill, backgroundColor: colors.media },
  own: { position: 'absolute', bottom: space.sm, end: space.sm, width: '26%', aspectRatio: 3 / 4, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.media },
}));
