import { liveRoutes } from '@kosher/types/live';
import { SLOW_MODES, type Controls } from '@kosher/types/live-room';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceKeys } from '../../components/live/DeviceKeys';
import { Picture } from '../../components/live/Picture';
import { Button, IconButton } from '../../components/ui/Button';
import { Card, SectionLabel } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { askFirst } from '../../components/ui/Confirm';
import { Inline } from '../../components/ui/Layout';
import { SwitchRow } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import type { Devices } from '../../hooks/live/devices';
import { usePublishing } from '../../hooks/live/feed';
import { DeviceNotice } from '../../components/calls/DeviceNotice';
import { radius } from '../../themes/scales';
import { Auditorium, type InRoom } from './Auditorium';
import { Marquee } from './Marquee';
import { ViewersSheet } from './ViewersSheet';

function CommentRules({ room, seat, onClose }: InRoom & { onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate: change } = useTask((changes: Partial<Controls>) => room.control(changes));
  const modes = SLOW_MODES.map((seconds) => ({ value: seconds, label: seconds ? t('live.slowEvery', { seconds }) : t('live.slowOff') }));
  return (
    <Sheet open title={t('live.commentRules')} onClose={onClose}>
      <Card flush>
        <SwitchRow icon="chatbubbles-outline" label={t('live.allowComments')} value={seat.stage.commentsOn} onChange={(commentsOn) => change({ commentsOn })} />
      </Card>
      <SectionLabel title={t('live.slowMode')} />
      <Chips label={t('live.slowMode')} options={modes} value={seat.stage.slowSeconds} onChange={(slowSeconds) => change({ slowSeconds })} />
    </Sheet>
  );
}

interface HostingProps extends InRoom {
  devices: Devices;
  /** The host ended it with no connection. The server ends it too, once they have been gone for a minute. */
  onAbandon: () => void;
}

export function Hosting({ room, seat, devices, onAbandon }: HostingProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [sheet, setSheet] = useState<'viewers' | 'rules'>();
  const { microphone, camera, cameraOn, muted } = devices;
  const link = usePublishing(room.id, microphone.track, camera.track);
  const close = () => setSheet(undefined);

  // Sent again after each reconnect, which covers one that failed.
  useEffect(() => {
    if (seat.connected) room.control({ camera: cameraOn, microphone: !muted }).catch(() => undefined);
  }, [room, seat.connected, cameraOn, muted]);

  const end = useTask(async () => {
    const question = { title: t('live.endTitle'), body: t('live.endBody'), action: t('live.endAction'), danger: true };
    if (!(await askFirst(question))) return;
    // Whatever the server says, the camera must stop.
    await api.call(liveRoutes.end, { id: room.id }).catch(onAbandon);
  });
  usePreventRemove(true, () => end.mutate());

  const keys = (
    <Inline justify="center">
      <DeviceKeys devices={devices} />
      <IconButton kind="overMedia" icon="people-outline" label={t('live.viewers')} onPress={() => setSheet('viewers')} />
      <IconButton kind="overMedia" icon="options-outline" label={t('live.commentRules')} onPress={() => setSheet('rules')} />
    </Inline>
  );
  return (
    <Auditorium room={room} seat={seat}>
      <Picture host={seat.live.host} video={camera.track} mirror={devices.mirrored} footer={keys}>
        <Marquee
          {...{ room, seat, link }}
          end={<Button compact kind="danger" label={t('live.end')} style={{ borderRadius: radius.pill }} onPress={() => end.mutate()} />}
        />
      </Picture>
      {sheet === 'viewers' && <ViewersSheet room={room} onClose={close} />}
      {sheet === 'rules' && <CommentRules room={room} seat={seat} onClose={close} />}
      {camera.failure?.reason === 'refused' && (
        <Sheet open title={t('live.soundOnly')} onClose={() => devices.setWantsCamera(false)}>
          <DeviceNotice failure={camera.failure} />
        </Sheet>
      )}
    </Auditorium>
  );
}
