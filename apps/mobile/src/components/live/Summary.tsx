import type { LiveSummary } from '@kosher/types/live';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupedNumber, runningTime } from '../../i18n/format';
import { space } from '../../themes/scales';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { LockNotice } from '../ui/States';
import { Text } from '../ui/Text';

/** How a broadcast ended, and its figures. */
export function Summary({ summary, title, children }: PropsWithChildren<{ summary: LiveSummary; title?: string }>) {
  const { t } = useTranslation();
  const figures = [
    { icon: 'time-outline', label: t('live.length'), value: runningTime(summary.seconds) },
    { icon: 'eye-outline', label: t('live.peakViewers'), value: groupedNumber(summary.peakViewers) },
    { icon: 'heart-outline', label: t('live.hearts'), value: groupedNumber(summary.hearts) },
    { icon: 'chatbubble-outline', label: t('live.comments'), value: groupedNumber(summary.comments) },
    { icon: 'share-social-outline', label: t('live.shares'), value: groupedNumber(summary.shares) },
  ] as const;
  return (
    <Stack grow justify="center">
      <LockNotice icon="radio-outline" title={t(`live.end_${summary.reason}`)} body={title}>
        {summary.reason !== 'cancelled' && (
          <Inline wrap align="stretch" style={styles.figures}>
            {figures.map(({ icon, label, value }) => (
              <Card key={icon} role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
                <Icon name={icon} color="accent" />
                <Text center size="heading" weight="bold" maxScale={1.25}>
                  {value}
                </Text>
                <Text center size="small" color="muted" maxScale={1.5}>
                  {label}
                </Text>
              </Card>
            ))}
          </Inline>
        )}
        {children}
      </LockNotice>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { alignSelf: 'stretch', marginVertical: space.sm },
  figure: { flexGrow: 1, flexBasis: 96, alignItems: 'center', gap: 0, padding: space.md },
});
