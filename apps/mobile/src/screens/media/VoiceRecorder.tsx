import { fileNameOf } from '@kosher/sdk/media/checks';
import { WAVEFORM_BARS, type Attachment } from '@kosher/types/attachments';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundStrip } from '../../components/media/SoundStrip';
import { Waveform } from '../../components/media/Waveform';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Inline, Stack } from '../../components/ui/Layout';
import { FailureNote } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useSound } from '../../hooks/media/sound-player';
import { useTransfers } from '../../hooks/media/transfers';
import { useRecording, type Take } from '../../hooks/media/use-recording';
import { formatMoment, runningTime } from '../../i18n/format';

const TYPE = 'audio/mp4';
const STAMP = { day: '2-digit', month: '2-digit', year: 'numeric', hour: '2-digit', minute: '2-digit' } as const;

function Listening({ take: { file, durationSec, waveform } }: { take: Take }) {
  // The recording owns the file, so the player releases nothing.
  const show = () => Promise.resolve({ uri: file.uri, release: () => undefined });
  return <SoundStrip sound={useSound({ id: file.uri, durationSec, show })} ground="page" waveform={waveform} />;
}

interface VoiceRecorderProps {
  /** If it fails, the recording stays and can be sent again. */
  onSend: (attachment: Attachment) => unknown;
  onClose: () => void;
}

/** Takes the composer's place, and records from the moment that it appears. */
export function VoiceRecorder({ onSend, onClose }: VoiceRecorderProps) {
  const { t } = useTranslation();
  const { clock } = useClient();
  const transfers = useTransfers();
  const [name] = useState(() => {
    const stamp = formatMoment(clock.now(), STAMP).replace(',', '').replace(/[/:]/g, '.');
    return fileNameOf({ name: `${t('media.voiceNote')} ${stamp}.m4a`, type: TYPE });
  });
  const { state, stop } = useRecording(name);

  // The button that opened this has gone, and the keypad's focus would go with it.
  const panel = useRef<View>(null);
  useEffect(() => panel.current?.focus(), []);

  const sending = useTask(async () => {
    const take = state.status === 'recorded' ? state.take : await stop();
    if (!take) return;
    const { file, durationSec, waveform } = take;
    const attachment = await transfers.seal(file, { kind: 'audio', type: TYPE, name, durationSec, waveform });
    try {
      await onSend(attachment);
    } catch (error) {
      await transfers.remove(attachment.mediaId);
      throw error;
    }
    onClose();
  });

  const live = state.status === 'recording' ? state : undefined;
  const sendable = Boolean(live) || state.status === 'recorded' || (state.status === 'failed' && state.kept);
  return (
    <View ref={panel} tabIndex={-1} role="group" aria-label={t('media.recording')} style={{ outlineWidth: 0 }}>
      <Stack gap="xs">
        {state.status === 'recorded' && <Listening take={state.take} />}
        {state.status === 'failed' && <FailureNote error={state.error} />}
        {state.status !== 'recorded' && state.status !== 'failed' && (
          <Inline>
            <Icon name="mic" color={live ? 'danger' : 'muted'} />
            <Text role="timer" weight="medium">
              {live ? runningTime(Math.floor(live.seconds)) : t('media.preparing')}
            </Text>
            <Stack grow>
              <Waveform levels={live?.levels} lit={WAVEFORM_BARS} color="accent" />
            </Stack>
          </Inline>
        )}
        <Inline justify="space-between">
          <IconButton
            size={48}
            icon="trash-outline"
            color="danger"
            label={t('media.discardRecording')}
            disabled={sending.isPending}
            onPress={onClose}
          />
          {live && <IconButton size={48} kind="danger" icon="stop" label={t('media.stopRecording')} onPress={stop} />}
          <IconButton
            size={48}
            kind="primary"
            icon="send"
            label={t('media.sendRecording')}
            disabled={!sendable || sending.isPending}
            onPress={sending.mutate}
          />
        </Inline>
      </Stack>
    </View>
  );
}
