import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { radius, space } from '../../themes/scales';
import { themedStyles, useTheme } from '../../themes/theme';
import { TINTS, type Tone } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => unknown };
}

/** Says why the way is shut: Shabbat, a private profile, a refused permission. */
export function LockNotice({ icon, title, body, action, children, tilted }: NoticeProps & { tilted?: boolean }) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" style={styles.notice}>
      <View style={[styles.halo, tilted && styles.tilted]}>
        <Icon name={icon} size={tilted ? 32 : 38} color="accent" />
      </View>
      <Text center role="heading" aria-level={2} size={tilted ? 'lead' : 'title'} weight="bold">
        {title}
      </Text>
      {body ? (
        <Text center color="muted">
          {body}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

export const EmptyCard = (props: NoticeProps) => (
  <Card flush>
    <LockNotice tilted {...props} />
  </Card>
);

export function FailureCard({ error, retry }: { error: unknown; retry: () => unknown }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: retry };
  return (
    <EmptyCard icon="cloud-offline-outline" title={t('common.loadFailed')} body={errorText(error)} action={action} />
  );
}

/** A tinted line of explanation or warning. */
export function Note({ text, tone = 'accent', icon }: { text: string; tone?: Tone; icon?: IconName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const alarming = tone === 'danger';
  return (
    <Inline role={alarming ? 'alert' : undefined} style={[styles.note, { backgroundColor: colors[TINTS[tone]] }]}>
      <Icon name={icon ?? (alarming ? 'alert-circle-outline' : 'information-circle-outline')} size={20} color={tone} />
      <Text size="small" style={styles.fill}>
        {text}
      </Text>
    </Inline>
  );
}

/** A failed save, shown beside its form. It shows nothing while there is no error. */
export const FailureNote = ({ error }: { error: unknown }) =>
  error ? <Note tone="danger" text={errorText(error)} /> : null;

export function Spinner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} style={styles.notice} />
  );
}

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Inline gap="md">
            <View style={[styles.bone, styles.disc]} />
            <Stack grow gap="sm">
              <View style={[styles.bone, { width: '45%' }]} />
              <View style={[styles.bone, { width: '80%' }]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then either the failure with Retry or the data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <FailureCard error={query.error} retry={query.refetch} /> : <Skeleton rows={2} />;
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

export function OfflineStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline role="status" justify="center" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={14} color="warning" />
      <Text size="tiny" weight="medium" color="warning">
        {t('common.noConnection')}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: { flexGrow: 1, padding: space.xxl },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  tilted: { width: 64, height: 64, transform: [{ rotate: '-8deg' }] },
  note: { padding: space.md, borderRadius: radius.md },
  fill: { flex: 1 },
  bone: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  disc: { width: 40, height: 40 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  progress: { height: 6, backgroundColor: colors.accent },
  strip: { paddingVertical: 2, backgroundColor: colors.warningTint },
}));
