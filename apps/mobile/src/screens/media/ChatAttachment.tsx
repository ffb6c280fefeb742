import type { Attachment } from '@kosher/types/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { byteSize, previewUri, sizeAndLength } from '../../components/media/describe';
import { FileCard, FileFailure } from '../../components/media/FileCard';
import { SaveButton, ShareButton } from '../../components/media/KeepButtons';
import { PictureTile } from '../../components/media/PictureTile';
import { SoundStrip } from '../../components/media/SoundStrip';
import type { FileStep, Ground } from '../../components/media/TransferDisc';
import { Stack } from '../../components/ui/Layout';
import type { Openable } from '../../hooks/media/openable';
import { useSound } from '../../hooks/media/sound-player';
import { useAttachment } from '../../hooks/media/use-attachment';
import { useKeeping, type Keeping } from '../../hooks/media/use-keeping';
import { useShown } from '../../hooks/media/use-shown';
import { runningTime } from '../../i18n/format';
import { FullScreenView } from './FullScreenView';

interface BodyProps {
  attachment: Attachment;
  file: Openable;
  /** The file is on this device. */
  here: boolean;
  /** Set while the file is moving. */
  stop?: FileStep;
  /** Fetches the file, or tries again. */
  fetch: FileStep;
  keep: { keeping: Keeping; name: string; ground: Ground };
}

function PictureBody({ attachment, file, here, stop, fetch, keep }: BodyProps) {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState(false);
  const { kind, width, height, preview } = attachment;
  const { uri, error } = useShown(file, here && kind === 'image');
  const open: FileStep = { icon: 'play', label: t('media.open', { name: file.name }), onPress: () => setViewing(true) };
  // A video opens by itself once the download that the user asked for has ended.
  const fetchAndOpen = { ...fetch, onPress: () => (setViewing(kind === 'video'), fetch.onPress?.()) };
  return (
    <>
      <PictureTile
        {...{ uri, width, height }}
        preview={previewUri(preview)}
        step={stop ?? (here ? open : fetchAndOpen)}
        bare={here && !stop && kind === 'image'}
        caption={!here ? sizeAndLength(attachment) : kind === 'video' ? runningTime(file.durationSec) : undefined}
      >
        {!stop && <SaveButton {...keep} ground="picture" />}
      </PictureTile>
      <FileFailure error={error} ground={keep.ground} />
      {viewing && here && <FullScreenView file={file} onClose={() => setViewing(false)} />}
    </>
  );
}

function SoundBody({ attachment: { waveform }, file, stop, keep }: BodyProps) {
  const sound = useSound(file);
  return (
    <SoundStrip
      sound={sound}
      ground={keep.ground}
      name={waveform ? undefined : file.name}
      waveform={waveform}
      step={stop}
    >
      <SaveButton {...keep} />
    </SoundStrip>
  );
}

function DocumentBody({ attachment, file: { name }, stop, keep }: BodyProps) {
  const { t } = useTranslation();
  const { busy, save } = keep.keeping;
  const step: FileStep = {
    icon: 'download-outline',
    label: t('media.save', { name }),
    onPress: save,
    fraction: busy ? null : undefined,
  };
  const detail = `${name.split('.').at(-1)?.toUpperCase()} · ${byteSize(attachment.size)}`;
  return (
    <FileCard name={name} detail={detail} step={stop ?? step} ground={keep.ground}>
      <ShareButton {...keep} />
    </FileCard>
  );
}

const BODIES = { image: PictureBody, video: PictureBody, audio: SoundBody, file: DocumentBody };

interface ChatAttachmentProps {
  attachment: Attachment;
  /** It sits on an accent bubble. */
  own?: boolean;
  /** Give this while the message waits in the outbox. */
  onCancelSend?: () => unknown;
}

function AttachmentView({ attachment, own, onCancelSend }: ChatAttachmentProps) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { file, state, download, cancel } = useAttachment(attachment);
  const [saveFailure, setSaveFailure] = useState<unknown>();
  const keeping = useKeeping(file, setSaveFailure);
  const { name } = file;
  const ground = own ? 'accent' : 'page';
  const failure = state.status === 'failed' && !onCancelSend ? state.error : saveFailure;

  function stopStep(): FileStep | undefined {
    const fraction = 'fraction' in state ? state.fraction : 0;
    if (onCancelSend) return { icon: 'close', label: t('media.cancelUpload'), onPress: onCancelSend, fraction };
    if (state.status === 'downloading')
      return { icon: 'close', label: t('media.cancelDownload'), onPress: cancel, fraction };
  }

  const Body = BODIES[attachment.kind];
  const fetch: FileStep = failure
    ? { icon: 'refresh', label: t('media.retry', { name }), onPress: download }
    : { icon: 'arrow-down', label: t('media.download', { name }), onPress: download };
  return (
    <Stack
      gap="xs"
      testID={`attachment-${attachment.kind}`}
      style={[styles.frame, { width: Math.min(300, window.width * 0.65) }]}
    >
      <Body
        {...{ attachment, file, fetch }}
        here={state.status === 'local' || !!onCancelSend}
        stop={stopStep()}
        keep={{ keeping, name, ground }}
      />
      {/* A sound that failed to play says why by itself. */}
      {state.status !== 'downloading' && (
        <FileFailure error={attachment.kind === 'audio' ? saveFailure : failure} ground={ground} />
      )}
    </Stack>
  );
}

/**
 * A message's file. Mounting it shows the preview and may download, so a covered message must not mount it.
 * The key keeps a recycled list row from carrying one file's state over to another.
 */
export const ChatAttachment = (props: ChatAttachmentProps) => (
  <AttachmentView key={props.attachment.mediaId} {...props} />
);

const styles = StyleSheet.create({ frame: { maxWidth: '100%' } });
