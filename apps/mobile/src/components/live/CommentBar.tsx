import { LIVE_LIMITS } from '@kosher/types/live';
import type { PropsWithChildren, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { Draft } from '../../hooks/live/draft';
import { errorText } from '../../i18n/error-text';
import { isolate } from '../../i18n/languages';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { IconButton } from '../ui/Button';
import { FieldError, Input } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';

interface CommentBarProps extends PropsWithChildren {
  ref: Ref<TextInput>;
  draft: Draft;
  /** Why this account cannot comment now. The draft is kept meanwhile. */
  closedBecause?: string;
  onShare?: () => void;
}

/** The comment box. Share gives its place to Send while there is text, and the children come last. */
export function CommentBar({ ref, draft, closedBecause, onShare, children }: CommentBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const writing = draft.text !== '' && !closedBecause;
  return (
    <View style={styles.bar}>
      {draft.replyTo && !closedBecause && (
        <Inline>
          <Icon name="arrow-undo-outline" size={16} color="accent" />
          <Text size="small" color="muted" maxScale={1.25} numberOfLines={1} style={styles.fill}>
            {t('live.replyingTo', { name: isolate(draft.replyTo.author.displayName) })}
          </Text>
          <IconButton kind="quiet" color="muted" icon="close" label={t('live.cancelReply')} onPress={() => draft.setReplyTo(undefined)} />
        </Inline>
      )}
      {draft.wait > 0 && (
        <Text role="timer" size="small" color="warning" maxScale={1.25}>
          {t('live.wait', { seconds: draft.wait })}
        </Text>
      )}
      <FieldError text={draft.error && !closedBecause ? errorText(draft.error) : undefined} />
      <Inline gap="sm">
        {closedBecause ? (
          <Text role="status" size="small" color="muted" maxScale={1.25} style={[styles.fill, styles.closed]}>
            {closedBecause}
          </Text>
        ) : (
          <Input
            ref={ref}
            aria-label={t('live.commentField')}
            placeholder={t('live.commentHint')}
            value={draft.text}
            maxLength={LIVE_LIMITS.comment}
            enterKeyHint="send"
            // The website has not the newer `submitBehavior`.
            blurOnSubmit={false}
            onChangeText={draft.setText}
            onSubmitEditing={draft.send}
            style={styles.input}
          />
        )}
        {writing && <IconButton kind="primary" icon="send" label={t('common.send')} disabled={draft.wait > 0} onPress={draft.send} />}
        {!writing && onShare && <IconButton icon="share-social-outline" label={t('live.share')} onPress={onShare} />}
        {children}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { gap: space.xs, padding: space.sm, borderTopWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
  closed: { paddingHorizontal: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
