import type { LiveComment } from '@kosher/types/live-room';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { radius, space } from '../../themes/scales';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CommentLine } from './CommentLine';

const NEAR_THE_END = 32;

interface CommentStreamProps {
  ref: Ref<{ follow(): void }>;
  comments: readonly LiveComment[];
  hostId: string;
  markedWise: ReadonlySet<string>;
  onPress: (comment: LiveComment) => void;
}

/** Follows the newest comment. While the reader is scrolled back, new ones wait behind a button. */
export function CommentStream({ ref, comments, hostId, markedWise, onPress }: CommentStreamProps) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const [pausedAt, setPausedAt] = useState<number>();
  const paused = pausedAt !== undefined;
  const shown = paused ? comments.filter(({ position }) => (position ?? 0) <= pausedAt) : comments;
  const waiting = comments.length - shown.length;
  const byId = new Map(comments.map((comment) => [comment.id, comment]));

  const toEnd = () => scroller.current?.scrollToEnd({ animated: false });
  function follow() {
    setPausedAt(undefined);
    toEnd();
  }
  useImperativeHandle(ref, () => ({ follow }));

  // Only a move upwards pauses, since a new comment also leaves the end out of sight for a moment.
  function onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const atEnd = contentSize.height - layoutMeasurement.height - y < NEAR_THE_END;
    if (atEnd) setPausedAt(undefined);
    else if (!paused && y < lastOffset.current) setPausedAt(Math.max(...comments.map(({ position }) => position ?? 0)));
    lastOffset.current = y;
  }

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scroller}
        testID="live-comments"
        aria-label={t('live.comments')}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        onContentSizeChange={() => paused || toEnd()}
        onLayout={() => paused || toEnd()}
        contentContainerStyle={styles.content}
      >
        {comments.length === 0 && (
          <Text center size="small" color="muted" style={styles.empty}>
            {t('live.noComments')}
          </Text>
        )}
        {shown.map((comment) => (
          <CommentLine
            key={comment.id}
            comment={comment}
            answers={comment.replyToId ? byId.get(comment.replyToId) : undefined}
            byHost={comment.author.id === hostId}
            markedWise={markedWise.has(comment.id)}
            onPress={onPress}
          />
        ))}
      </ScrollView>
      {paused && (
        <Button
          compact
          icon="arrow-down"
          label={waiting > 0 ? t('live.newComments', { count: waiting }) : t('live.toLatest')}
          onPress={follow}
          style={styles.resume}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: space.xs, gap: 2 },
  empty: { marginVertical: 'auto', padding: space.md },
  resume: { position: 'absolute', bottom: space.sm, alignSelf: 'center', borderRadius: radius.pill },
});
