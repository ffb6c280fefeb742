import type { LiveRoom, Seated } from '@kosher/sdk/live/room';
import type { LiveComment } from '@kosher/types/live-room';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { CommentBar } from '../../components/live/CommentBar';
import { PinnedComment } from '../../components/live/CommentLine';
import { CommentStream } from '../../components/live/CommentStream';
import { FloatingHearts, type HeartLauncher } from '../../components/live/FloatingHearts';
import { IconButton } from '../../components/ui/Button';
import { useWideWindow } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useSoundRoute } from '../../hooks/calls/sound';
import { useDraft } from '../../hooks/live/draft';
import { tick } from '../../platform/haptics';
import { themedStyles } from '../../themes/theme';
import { ReportItem } from '../moderation/ReportItem';
import { RestWarning } from '../sabbath/RestWarning';
import { CommentSheet } from './CommentSheet';
import { ShareSheet } from './ShareSheet';

export interface InRoom {
  room: LiveRoom;
  seat: Seated;
}

type OpenSheet = { kind: 'share' } | { kind: 'comment' | 'report'; commentId: string };

/** What host and viewers share: the picture (the children), with comments and hearts under it or beside it. */
export function Auditorium({ room, seat, children }: PropsWithChildren<InRoom>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const hearts = useRef<HeartLauncher>(null);
  const stream = useRef<{ follow(): void }>(null);
  const input = useRef<TextInput>(null);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { role, stage, comments, live } = seat;
  const viewing = role === 'viewer';
  const draft = useDraft(room, viewing ? stage.slowSeconds : 0, () => stream.current?.follow());

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useSoundRoute('speaker');
  useEffect(() => room.hearts.onOthers((count) => hearts.current?.others(count)), [room]);
  useEffect(() => void (draft.replyTo && input.current?.focus()), [draft.replyTo]);

  function sendHeart() {
    room.hearts.tap();
    hearts.current?.own();
    tick();
  }
  const close = () => setSheet(undefined);
  const openComment = useCallback(({ id }: LiveComment) => setSheet({ kind: 'comment', commentId: id }), []);
  const pinned = comments.find(({ id }) => id === stage.pinnedId);
  const opened = sheet?.kind === 'comment' ? comments.find(({ id }) => id === sheet.commentId) : undefined;
  const silenced = seat.muted ? t('errors.LIVE_MUTED') : stage.commentsOn ? undefined : t('errors.LIVE_COMMENTS_OFF');

  return (
    <Screen wide scroll={false}>
      <RestWarning />
      <View style={[styles.hall, wide && styles.sideBySide]}>
        <View style={styles.picture}>{children}</View>
        {/* Reversed, so that a keypad reaches the box and the heart before hundreds of comments. */}
        <View style={[styles.talk, wide ? styles.beside : styles.under]}>
          <CommentBar
            ref={input}
            draft={draft}
            closedBecause={viewing ? silenced : undefined}
            onShare={role === 'moderator' ? undefined : () => setSheet({ kind: 'share' })}
          >
            {viewing && <IconButton kind="danger" icon="heart" size={48} label={t('live.sendHeart')} onPress={sendHeart} />}
          </CommentBar>
          <CommentStream ref={stream} comments={comments} hostId={live.host.id} markedWise={seat.markedWise} onPress={openComment} />
          {pinned && <PinnedComment comment={pinned} onPress={openComment} />}
        </View>
        <FloatingHearts ref={hearts} />
      </View>
      {sheet?.kind === 'share' && <ShareSheet live={live} onClose={close} />}
      {sheet?.kind === 'report' && <ReportItem target={{ targetType: 'liveComment', targetId: sheet.commentId }} onClose={close} />}
      {opened && (
        <CommentSheet
          {...{ room, seat }}
          comment={opened}
          onReply={() => draft.setReplyTo(opened)}
          onReport={() => setSheet({ kind: 'report', commentId: opened.id })}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hall: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  picture: { flex: 1 },
  talk: { flexDirection: 'column-reverse' },
  under: { flex: 1 },
  beside: { width: 380, borderStartWidth: 1, borderColor: colors.border },
}));
