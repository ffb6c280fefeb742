import type { LiveRoom, Seated } from '@kosher/sdk/live/room';
import type { LiveComment } from '@kosher/types/live-room';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { UserText } from '../../components/ui/Text';
import { useAccount } from '../../hooks/account';
import { useTask } from '../../hooks/api';
import { useRestrict } from '../../hooks/live/restrict';

interface CommentSheetProps {
  room: LiveRoom;
  seat: Seated;
  comment: LiveComment;
  onReply: () => void;
  onReport: () => void;
  onClose: () => void;
}

/** What this account may do with one comment. */
export function CommentSheet({ room, seat, comment, onReply, onReport, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const { id, author, body, position } = comment;
  const own = useAccount().id === author.id;
  const hosting = seat.role === 'host';
  const [wise, pinned] = [seat.markedWise.has(id), seat.stage.pinnedId === id];
  const restrict = useRestrict(room);
  const task = useTask((work: () => unknown) => Promise.resolve(work()));
  const closeAnd = (work: () => unknown) => () => {
    onClose();
    task.mutate(work);
  };

  return (
    <Sheet open title={author.displayName} onClose={onClose}>
      <UserText>{body}</UserText>
      <Card flush>
        {position !== null && (
          <>
            <Row end={null} icon="arrow-undo-outline" label={t('live.reply')} onPress={closeAnd(onReply)} />
            <Row end={null} icon={wise ? 'bulb' : 'bulb-outline'} label={t(wise ? 'live.unmarkWise' : 'live.markWise')} onPress={closeAnd(() => room.markWise(id, !wise))} />
            {hosting && <Row end={null} icon="pin-outline" label={t(pinned ? 'live.unpin' : 'live.pin')} onPress={closeAnd(() => room.control({ pinnedId: pinned ? null : id }))} />}
          </>
        )}
        {!own && seat.role !== 'moderator' && <Row end={null} icon="flag-outline" label={t('live.reportComment')} onPress={onReport} />}
        {(own || hosting) && <Row danger icon="trash-outline" label={t('live.removeComment')} onPress={closeAnd(() => room.removeComment(id))} />}
        {hosting && !own && (
          <>
            <Row danger icon="volume-mute-outline" label={t('live.muteViewer')} onPress={closeAnd(() => restrict(author, 'muted'))} />
            <Row danger icon="ban-outline" label={t('live.ban')} onPress={closeAnd(() => restrict(author, 'banned'))} />
          </>
        )}
      </Card>
    </Sheet>
  );
}
