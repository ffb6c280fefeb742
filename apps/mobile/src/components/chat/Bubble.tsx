import type { ChatMessage } from '@kosher/sdk/chat/types';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { causeText } from '../../i18n/error-text';
import { clockTime } from '../../i18n/format';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { StatusMark } from './StatusMark';
import { SummaryLine } from './SummaryLine';

interface BubbleProps extends PropsWithChildren {
  message: ChatMessage;
  /** Follows a message from the same person closely. */
  grouped: boolean;
  highlighted: boolean;
  onOptions: () => void;
}

export const inkOf = ({ own }: ChatMessage) => (own ? 'onAccent' : 'text');

export function Bubble({ message, grouped, highlighted, onOptions, children }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { own, error, wise } = message;
  const marks = Number(wise.mine) + Number(wise.theirs);
  return (
    <View
      testID="message"
      style={[styles.row, own && styles.ownRow, !grouped && styles.apart, highlighted && styles.lit]}
    >
      <View style={[styles.line, own && styles.ownLine]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={onOptions}
          style={[styles.bubble, own ? styles.own : styles.theirs, !grouped && (own ? styles.ownTail : styles.tail)]}
        >
          {message.forwarded && (
            <SummaryLine icon="arrow-redo-outline" text={t('chat.forwarded')} color={own ? 'onAccent' : 'muted'} />
          )}
          {children}
          <Footer message={message} />
        </Pressable>
        <Tap aria-label={t('chat.messageOptions')} onPress={onOptions} style={styles.options}>
          <Icon name="ellipsis-vertical" size={14} color="outline" />
        </Tap>
      </View>
      {marks > 0 && (
        <Inline accessible role="img" aria-label={t('chat.wiseMarks', { marks })} gap="xs" style={styles.wise}>
          <Icon name="heart" size={14} color="danger" />
          <Text size="tiny">{marks}</Text>
        </Inline>
      )}
      {error && (
        <SummaryLine text={causeText(error)} color={message.status === 'failed' ? 'danger' : 'warning'} lines={0} />
      )}
    </View>
  );
}

function Footer({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const ink = message.own ? 'onAccent' : 'muted';
  return (
    <Inline gap="xs" justify="flex-end">
      {message.disappearAfter > 0 && (
        <View accessible role="img" aria-label={t('chat.disappears')}>
          <Icon name="timer-outline" size={14} color={ink} />
        </View>
      )}
      <Text size="tiny" color={ink} maxScale={1.5}>
        {message.edited ? `${t('chat.edited')} · ${clockTime(message.sentAt)}` : clockTime(message.sentAt)}
      </Text>
      {message.own && <StatusMark status={message.status} color={ink} />}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingVertical: 1 },
  ownRow: { alignItems: 'flex-end' },
  apart: { marginTop: space.sm },
  lit: { backgroundColor: colors.accentGlow },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: 520,
    gap: 2,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: 16,
    borderWidth: 1,
    cursor: 'auto',
  },
  own: { backgroundColor: colors.accent, borderColor: colors.accent },
  theirs: { backgroundColor: colors.card, borderColor: colors.border },
  ownTail: { borderTopEndRadius: 4 },
  tail: { borderTopStartRadius: 4 },
  options: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  wise: {
    marginTop: -space.xs,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
}));
