import { mediaRoutes } from '@kosher/types/media';
import { MEDIA_KINDS } from '@kosher/types/media-limits';
import { useTranslation } from 'react-i18next';
import { byteSize, KIND_ICONS } from '../../components/media/describe';
import { Button, IconButton } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { RadioRow, Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded, ProgressBar } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useReply } from '../../hooks/api';
import {
  AUTO_DOWNLOAD_CHOICES,
  AUTO_DOWNLOAD_MEGABYTES,
  chooseAutoDownload,
  useAutoDownload,
} from '../../hooks/media/auto-download';
import { useDeviceSpace } from '../../hooks/media/use-device-space';

function DeviceSpace() {
  const { t } = useTranslation();
  const { space, freeing } = useDeviceSpace();
  return (
    <Loaded query={space}>
      {(used) => {
        const spare = MEDIA_KINDS.reduce((sum, kind) => sum + used[kind], used.archive);
        return (
          <>
            <Section title={t('media.onDevice')}>
              {MEDIA_KINDS.map((kind) => {
                const name = t(`media.${kind}Group`);
                const clear = (
                  <IconButton
                    kind="quiet"
                    icon="trash-outline"
                    label={t('media.clearGroup', { name })}
                    onPress={() => freeing.mutate([kind])}
                  />
                );
                return (
                  <Row
                    key={kind}
                    icon={KIND_ICONS[kind]}
                    label={name}
                    detail={byteSize(used[kind])}
                    end={used[kind] > 0 ? clear : null}
                  />
                );
              })}
              {used.plain > 0 && (
                <Row icon="book-outline" label={t('media.plainGroup')} detail={byteSize(used.plain)} />
              )}
              {used.unsent > 0 && (
                <Row icon="time-outline" label={t('media.unsentGroup')} detail={byteSize(used.unsent)} />
              )}
            </Section>
            <Text size="small" color="muted">
              {t('media.freeSpaceNote')}
            </Text>
            {spare > 0 && (
              <Button
                kind="secondary"
                label={t('media.freeSpace', { size: byteSize(spare) })}
                busy={freeing.isPending}
                onPress={() => freeing.mutate([...MEDIA_KINDS, 'archive'])}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const chosen = useAutoDownload();
  const { data: usage } = useReply(mediaRoutes.usage, {});
  return (
    <Screen title={t('media.downloads')}>
      <DeviceSpace />
      <Section title={t('media.autoDownload')}>
        {AUTO_DOWNLOAD_CHOICES.map((choice) => (
          <RadioRow
            key={choice}
            label={t(`media.${choice}`)}
            detail={t(`media.${choice}Detail`, { limitMb: AUTO_DOWNLOAD_MEGABYTES })}
            selected={choice === chosen}
            onPress={() => chooseAutoDownload(choice)}
          />
        ))}
      </Section>
      {usage && (
        <Section padded title={t('media.onServer')}>
          <Text>{t('media.outOf', { part: byteSize(usage.used), whole: byteSize(usage.quota) })}</Text>
          <ProgressBar fraction={usage.used / usage.quota} label={t('media.onServer')} />
        </Section>
      )}
    </Screen>
  );
}
