import type { MediaItem } from '@kosher/types/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { byteSize } from '../../components/media/describe';
import { FileCard } from '../../components/media/FileCard';
import { SaveButton, ShareButton } from '../../components/media/KeepButtons';
import { PictureTile } from '../../components/media/PictureTile';
import { SoundStrip } from '../../components/media/SoundStrip';
import { Inline, Stack } from '../../components/ui/Layout';
import { useOpenableItems, type OpenableItem } from '../../hooks/media/openable';
import { useSound } from '../../hooks/media/sound-player';
import { useKeeping } from '../../hooks/media/use-keeping';
import { useMediaUrl } from '../../hooks/media/use-media-url';
import { runningTime } from '../../i18n/format';
import { FullScreenView } from './FullScreenView';

const isVisual = ({ kind }: OpenableItem) => kind === 'image' || kind === 'video';

function Tile({ file, alone, onOpen }: { file: OpenableItem; alone: boolean; onOpen: () => void }) {
  const { t } = useTranslation();
  const picture = file.kind === 'image';
  const uri = useMediaUrl(picture ? file.id : null, { small: !alone });
  return (
    <PictureTile
      width={alone ? file.item.width : 1}
      height={alone ? file.item.height : 1}
      uri={uri}
      bare={picture}
      step={{ icon: 'play', label: t('media.open', { name: file.name }), onPress: onOpen }}
      caption={picture ? undefined : runningTime(file.durationSec)}
      style={alone ? styles.alone : styles.cell}
    />
  );
}

function Sound({ file }: { file: OpenableItem }) {
  const keeping = useKeeping(file);
  return (
    <SoundStrip sound={useSound(file)} ground="page" name={file.name}>
      <SaveButton keeping={keeping} name={file.name} ground="page" />
    </SoundStrip>
  );
}

function Document({ file }: { file: OpenableItem }) {
  const { t } = useTranslation();
  const keeping = useKeeping(file);
  const { name, item } = file;
  const step = { label: t('media.save', { name }), onPress: keeping.save, fraction: keeping.busy ? null : undefined };
  return (
    <FileCard name={name} detail={byteSize(item.size)} step={{ ...step, icon: 'download-outline' }} ground="page">
      <ShareButton keeping={keeping} name={name} ground="page" />
    </FileCard>
  );
}

/** The files of a post, comment or coupon: pictures and videos in a grid, then sounds and documents. */
export function MediaGallery({ items }: { items: MediaItem[] }) {
  const files = useOpenableItems(items);
  const [openId, setOpenId] = useState<string>();
  const visuals = files.filter(isVisual);
  const at = visuals.findIndex(({ id }) => id === openId);
  const open = visuals[at];
  if (files.length === 0) return null;

  return (
    <Stack gap="sm">
      {visuals.length > 0 && (
        <Inline wrap gap="xs">
          {visuals.map((file) => (
            <Tile key={file.id} file={file} alone={visuals.length === 1} onOpen={() => setOpenId(file.id)} />
          ))}
        </Inline>
      )}
      {files
        .filter((file) => !isVisual(file))
        .map((file) =>
          file.kind === 'audio' ? <Sound key={file.id} file={file} /> : <Document key={file.id} file={file} />,
        )}
      {open && (
        <FullScreenView
          file={open}
          onClose={() => setOpenId(undefined)}
          paging={{ at, count: visuals.length, go: (next) => setOpenId(visuals[next]?.id) }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  alone: { width: '100%', maxHeight: 380 },
  cell: { width: '49%', maxWidth: 216 },
});
