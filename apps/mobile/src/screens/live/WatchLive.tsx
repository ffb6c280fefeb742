import { liveEvents } from '@kosher/types/live-room';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../components/live/Picture';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import { Inline } from '../../components/ui/Layout';
import { Row, SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { FailureCard } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useBroadcast } from '../../hooks/live/broadcasts';
import { usePlayback } from '../../hooks/live/feed';
import { useLiveRoom } from '../../hooks/live/room';
import { ReportItem } from '../moderation/ReportItem';
import { Auditorium, type InRoom } from './Auditorium';
import { Marquee } from './Marquee';
import { Outside, Unavailable, useLeave } from './Outside';
import { Webinar } from './Webinar';

function StopButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const { realtime } = useClient();
  const stop = useTask(async () => {
    const question = { title: t('live.stopTitle'), body: t('live.endBody'), action: t('live.stop'), danger: true };
    if (await askFirst(question)) await realtime.request(liveEvents.stop, { id });
  });
  return (
    <Inline justify="center">
      <Button compact kind="danger" icon="hand-left-outline" label={t('live.stop')} onPress={() => stop.mutate()} />
    </Inline>
  );
}

function Watching({ room, seat }: InRoom) {
  const { t } = useTranslation();
  const leave = useLeave();
  const [listenOnly, setListenOnly] = useState(false);
  const [sheet, setSheet] = useState<'options' | 'report'>();
  const { live, stage, seatId, role } = seat;
  const { audio, video, status } = usePlayback(room.id, seatId, stage.feedId, !listenOnly);
  const close = () => setSheet(undefined);

  return (
    <Auditorium room={room} seat={seat}>
      <Picture host={live.host} audio={audio} video={stage.camera ? video : undefined} footer={role === 'moderator' && <StopButton id={room.id} />}>
        <Marquee
          {...{ room, seat }}
          link={status}
          start={<IconButton kind="overMedia" icon="arrow-back" label={t('live.leave')} onPress={leave} />}
          end={<IconButton kind="overMedia" icon="ellipsis-vertical" label={t('common.options')} onPress={() => setSheet('options')} />}
        />
      </Picture>
      <Sheet open={sheet === 'options'} title={live.title} onClose={close}>
        {live.description ? <UserText>{live.description}</UserText> : null}
        <Card flush>
          <SwitchRow icon="headset-outline" label={t('live.listenOnly')} detail={t('live.listenOnlyDetail')} value={listenOnly} onChange={setListenOnly} />
          {role === 'viewer' && <Row danger icon="flag-outline" label={t('live.report')} onPress={() => setSheet('report')} />}
        </Card>
      </Sheet>
      {sheet === 'report' && <ReportItem target={{ targetType: 'live', targetId: room.id }} onClose={close} />}
    </Auditorium>
  );
}

interface VisitProps {
  id: string;
  title?: string;
  supervising?: boolean;
}

function Attempt({ id, title, supervising, onRetry }: VisitProps & { onRetry: () => void }) {
  const { room, state } = useLiveRoom(id, supervising);
  if (state.phase !== 'seated') return <Outside state={state} title={title} onRetry={onRetry} />;
  return room ? <Watching room={room} seat={state} /> : null;
}

function Visit(props: VisitProps) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={`${props.id} ${attempt}`} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

/** Where every link, card and bell item leads. It follows the broadcast from scheduled, through live, to ended. */
export function WatchLive({ route, navigation }: ScreenProps<'WatchLive'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { query, unavailable } = useBroadcast(id);
  const live = query.data;
  const hosting = useAccount().id === live?.host.id && live.status === 'live';
  useEffect(() => void (hosting && navigation.replace('GoLive')), [hosting, navigation]);

  if (unavailable) return <Unavailable />;
  if (!live && query.error) {
    return (
      <Screen title={t('live.one')}>
        <FailureCard error={query.error} retry={query.refetch} />
      </Screen>
    );
  }
  if (!live || hosting) return <Outside state={{ phase: 'joining' }} />;
  if (live.summary) return <Outside state={{ phase: 'ended', summary: live.summary }} title={live.title} />;
  return live.status === 'scheduled' ? <Webinar live={live} /> : <Visit id={id} title={live.title} />;
}

export const SuperviseLive = ({ route }: ScreenProps<'SuperviseLive'>) => <Visit supervising id={route.params.id} />;
