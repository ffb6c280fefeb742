import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FileFailure } from '../../components/media/FileCard';
import { SaveButton, ShareButton } from '../../components/media/KeepButtons';
import { Picture } from '../../components/media/PictureTile';
import { IconButton } from '../../components/ui/Button';
import { Directed, Inline } from '../../components/ui/Layout';
import { Spinner } from '../../components/ui/States';
import { Text, UserText } from '../../components/ui/Text';
import type { Openable } from '../../hooks/media/openable';
import { useKeeping } from '../../hooks/media/use-keeping';
import { useShown } from '../../hooks/media/use-shown';
import { useVideo } from '../../hooks/media/use-video';
import { space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';

const ZOOM = 2.5;

function PlayingVideo({ file, uri }: { file: Openable; uri: string }) {
  const styles = useStyles();
  const { player, error } = useVideo(file, uri);
  if (!error) return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
  return (
    <View style={styles.notice}>
      <FileFailure error={error} ground="picture" />
    </View>
  );
}

function ZoomedPicture({ uri, name }: { uri: string; name: string }) {
  const { width, height } = useWindowDimensions();
  const [shape, setShape] = useState(width / height);
  const zoomedWidth = Math.min(width, height * shape) * ZOOM;
  return (
    <ScrollView>
      <ScrollView horizontal>
        <View style={{ width: zoomedWidth, aspectRatio: shape }}>
          <Picture uri={uri} fit="contain" label={name} onShape={setShape} />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

function Stage({ file, zoomed }: { file: Openable; zoomed: boolean }) {
  const styles = useStyles();
  const { uri, error } = useShown(file);
  if (!uri)
    return <View style={styles.notice}>{error ? <FileFailure error={error} ground="picture" /> : <Spinner />}</View>;
  if (file.kind === 'video') return <PlayingVideo file={file} uri={uri} />;
  return zoomed ? <ZoomedPicture uri={uri} name={file.name} /> : <Picture uri={uri} fit="contain" label={file.name} />;
}

interface FullScreenViewProps {
  file: Openable;
  onClose: () => void;
  /** For one of several. */
  paging?: { at: number; count: number; go: (at: number) => void };
}

/** A picture or a video on black. Every action is a button, so it needs no gesture. */
export function FullScreenView({ file, onClose, paging }: FullScreenViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [failure, setFailure] = useState<unknown>();
  const [zoomedId, setZoomedId] = useState<string>();
  const keep = { keeping: useKeeping(file, setFailure), name: file.name, ground: 'picture' } as const;
  const zoomed = zoomedId === file.id;
  const turn = (by: number) => () => paging?.go((paging.at + by + paging.count) % paging.count);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={file.name} onRequestClose={onClose}>
      <Directed>
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Inline gap="xs" style={styles.bar}>
            <IconButton kind="overMedia" icon="close" label={t('common.close')} onPress={onClose} />
            <UserText inline color="onMedia" weight="medium" maxScale={1.25} numberOfLines={1} style={styles.fill}>
              {file.name}
            </UserText>
            {file.kind === 'image' && (
              <IconButton
                kind="overMedia"
                icon={zoomed ? 'contract-outline' : 'expand-outline'}
                label={t(zoomed ? 'media.zoomOut' : 'media.zoomIn')}
                onPress={() => setZoomedId(zoomed ? undefined : file.id)}
              />
            )}
            <ShareButton {...keep} />
            <SaveButton {...keep} />
          </Inline>
          <FileFailure error={failure} ground="picture" />
          <View style={styles.fill}>
            <Stage key={file.id} file={file} zoomed={zoomed} />
          </View>
          {paging && paging.count > 1 && (
            <Inline justify="center" gap="xl" style={styles.bar}>
              <IconButton kind="overMedia" icon="chevron-back" label={t('media.previous')} onPress={turn(-1)} />
              <Text color="onMedia">{t('media.outOf', { part: paging.at + 1, whole: paging.count })}</Text>
              <IconButton kind="overMedia" icon="chevron-forward" label={t('media.next')} onPress={turn(1)} />
            </Inline>
          )}
        </View>
      </Directed>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.media },
  bar: { padding: space.sm },
  fill: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
}));
