import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { StagedFile } from '../../hooks/media/use-staged-files';
import { errorText } from '../../i18n/error-text';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Note } from '../ui/States';
import { Text, UserText } from '../ui/Text';
import { KIND_ICONS, previewUri, sizeAndLength } from './describe';
import { Picture } from './PictureTile';
import { TransferDisc } from './TransferDisc';

type Staged = StagedFile<{ kind: keyof typeof KIND_ICONS; size: number; durationSec?: number | null }>;

function StagedChip({ file, onRemove }: { file: Staged; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, details, fraction, error, retry, result } = file;
  const preview = previewUri(details?.preview);
  const icon = KIND_ICONS[result?.kind ?? details?.kind ?? 'file'];
  const working = !result && !error;
  return (
    <Inline role="listitem" aria-busy={working} style={[styles.chip, error ? styles.failed : null]}>
      <View style={styles.thumb}>
        {preview ? (
          <Picture uri={preview} />
        ) : (
          <Icon name={error ? 'alert-circle' : icon} color={error ? 'danger' : 'accent'} />
        )}
        {working && (
          <View style={styles.over}>
            <TransferDisc step={{ icon, label: name, fraction: fraction || null }} ground="picture" />
          </View>
        )}
      </View>
      <View style={styles.words}>
        <UserText inline size="small" weight="medium" maxScale={1.25} numberOfLines={1}>
          {name}
        </UserText>
        {!error && (
          <Text size="tiny" color="muted" maxScale={1.25} numberOfLines={1}>
            {result ? sizeAndLength(result) : t('media.preparing')}
          </Text>
        )}
      </View>
      {retry && <IconButton kind="quiet" icon="refresh" label={t('media.retry', { name })} onPress={retry} />}
      <IconButton kind="quiet" color="muted" icon="close" label={t('media.removeFile', { name })} onPress={onRemove} />
    </Inline>
  );
}

/** The files that wait in a composer, and why any of them was refused. */
export function StagedList({ files, remove }: { files: Staged[]; remove: (id: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (files.length === 0) return null;
  // A failed file holds up sending, so it comes first, where its buttons can be seen.
  const failed = files.filter(({ error }) => error);
  const ordered = [...failed, ...files.filter(({ error }) => !error)];
  return (
    <Stack gap="xs">
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
        <Inline role="list" aria-label={t('media.attached')}>
          {ordered.map((file) => (
            <StagedChip key={file.id} file={file} onRemove={() => remove(file.id)} />
          ))}
        </Inline>
      </ScrollView>
      {failed[0] && <Note tone="danger" text={errorText(failed[0].error)} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  chip: {
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  failed: { borderColor: colors.danger },
  thumb: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  over: { position: 'absolute' },
  words: { maxWidth: 140 },
}));
