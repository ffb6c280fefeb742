import type { Call } from '@kosher/sdk/calls/call';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallKey } from '../../components/calls/CallKey';
import { Inline } from '../../components/ui/Layout';
import { useSoundRoute } from '../../hooks/calls/sound';
import { useWatch } from '../../hooks/client';
import { hasSecondCamera } from '../../platform/capture';
import { hasEarpiece } from '../../platform/speaker';

/** `onVideoChosen`: the user has taken part in video by their own choice. */
export function AnswerKeys({ call, onVideoChosen }: { call: Call; onVideoChosen: () => void }) {
  const { t } = useTranslation();
  const answerWithVideo = () => {
    onVideoChosen();
    return call.answer(true);
  };
  return (
    <Inline justify="center" align="flex-start">
      <CallKey kind="answer" icon="call" label={t('calls.answer')} onPress={() => call.answer(false)} />
      {call.video && <CallKey kind="answer" icon="videocam" label={t('calls.answerWithVideo')} onPress={answerWithVideo} />}
      <CallKey kind="end" icon="call" label={t('calls.decline')} onPress={() => call.hangUp()} />
    </Inline>
  );
}

export function InCallKeys({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { muted, camera } = useWatch(call.view);
  const [speaker, setSpeaker] = useState(call.video);
  const [twoCameras, setTwoCameras] = useState(false);
  useSoundRoute(speaker ? 'speaker' : 'earpiece');
  // A browser lists its cameras only once one has been allowed.
  useEffect(() => void (camera && hasSecondCamera().then(setTwoCameras)), [camera]);

  const otherSide = camera?.facing === 'user' ? 'environment' : 'user';
  return (
    <Inline gap="xs" justify="center" align="flex-start">
      <CallKey on={muted} icon={muted ? 'mic-off' : 'mic-off-outline'} label={t('calls.mute')} onPress={() => call.setMuted(!muted)} />
      <CallKey on={camera !== null} icon={camera ? 'videocam' : 'videocam-outline'} label={t('calls.camera')} onPress={() => call.setCamera(camera ? null : 'user')} />
      {camera && twoCameras && <CallKey icon="camera-reverse-outline" label={t('calls.switchCamera')} onPress={() => call.setCamera(otherSide)} />}
      {hasEarpiece && <CallKey on={speaker} icon={speaker ? 'volume-high' : 'volume-high-outline'} label={t('calls.speaker')} onPress={() => setSpeaker(!speaker)} />}
      <CallKey kind="end" icon="call" label={t('calls.hangUp')} onPress={() => call.hangUp()} />
    </Inline>
  );
}
