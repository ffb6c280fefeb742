import type { LiveComment } from '@kosher/types/live-room';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { PersonAvatar } from '../ui/Avatar';
import { Tag } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text, UserText } from '../ui/Text';

interface CommentLineProps {
  comment: LiveComment;
  /** The comment that it answers, if this device holds it. */
  answers?: LiveComment;
  byHost: boolean;
  markedWise: boolean;
  onPress: (comment: LiveComment) => void;
}

export const CommentLine = memo(function CommentLine({ comment, answers, byHost, markedWise, onPress }: CommentLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pending = comment.position === null;
  return (
    <Tap onPress={() => onPress(comment)} style={[styles.line, byHost && styles.byHost]}>
      <PersonAvatar person={comment.author} size={32} />
      <View style={styles.words}>
        <Inline gap="xs">
          <UserText inline size="small" weight="medium" color={byHost ? 'accent' : 'muted'} numberOfLines={1} style={styles.name}>
            {comment.author.displayName}
          </UserText>
          {byHost && <Tag label={t('live.host')} />}
          {comment.wiseCount > 0 && (
            <Inline gap="xs" role="img" aria-label={t('live.wiseCount', { count: comment.wiseCount })} style={styles.wise}>
              <Icon name={markedWise ? 'bulb' : 'bulb-outline'} size={14} color="warning" />
              <Text size="tiny" weight="bold" color="warning">
                {comment.wiseCount}
              </Text>
            </Inline>
          )}
        </Inline>
        {answers && (
          <View style={styles.quote}>
            <UserText inline size="small" color="muted" numberOfLines={1}>
              {answers.body}
            </UserText>
          </View>
        )}
        <UserText inline color={pending ? 'muted' : 'text'}>
          {comment.body}
        </UserText>
        {pending && <Tag tone="warning" icon="time-outline" label={t('live.pending')} />}
      </View>
    </Tap>
  );
});

export function PinnedComment({ comment, onPress }: Pick<CommentLineProps, 'comment' | 'onPress'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tap aria-label={`${t('live.pinned')}: ${comment.body}`} onPress={() => onPress(comment)} style={styles.pinned}>
      <Icon name="pin" size={18} color="accent" />
      <UserText inline size="small" weight="medium" maxScale={1.25} numberOfLines={2} style={styles.words}>
        {comment.body}
      </UserText>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, minHeight: TOUCH_TARGET, paddingHorizontal: space.sm, paddingVertical: 5, borderRadius: radius.md },
  byHost: { backgroundColor: colors.accentTint },
  words: { flex: 1 },
  name: { flexShrink: 1 },
  wise: { paddingHorizontal: space.xs },
  quote: { marginVertical: 2, paddingStart: space.sm, borderStartWidth: 2, borderColor: colors.outline },
  pinned: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentTint,
  },
}));
