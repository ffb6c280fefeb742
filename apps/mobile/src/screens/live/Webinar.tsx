import { liveRoutes, type LiveSession } from '@kosher/types/live';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BroadcastStatus } from '../../components/live/BroadcastCard';
import { HostRing } from '../../components/live/HostRing';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import { Inline, Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Note } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/api';
import { ReportItem } from '../moderation/ReportItem';
import { ShareSheet } from './ShareSheet';

/** A broadcast that has not begun. */
export function Webinar({ live }: { live: LiveSession }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const own = useAccount().id === live.host.id;
  const [sheet, setSheet] = useState<'share' | 'report'>();
  const cancel = useAction(liveRoutes.end, { refresh: [liveRoutes.read, liveRoutes.list] });
  const { id } = live;

  async function askToCancel() {
    const question = { title: t('live.cancelTitle'), body: t('live.cancelBody'), action: t('live.cancelWebinar') };
    if (await askFirst({ ...question, danger: true })) cancel.mutate({ id });
  }

  const report = !own && <IconButton icon="flag-outline" label={t('live.report')} onPress={() => setSheet('report')} />;
  return (
    <Screen title={t('live.webinar')} actions={report}>
      <Card>
        <Inline gap="md">
          <HostRing host={live.host} size={56} onAir={false} />
          <Stack grow gap="xs">
            <UserText inline weight="medium" color="muted">
              {live.host.displayName}
            </UserText>
            <BroadcastStatus live={live} />
          </Stack>
        </Inline>
        <UserText role="heading" aria-level={2} size="heading" weight="bold" maxScale={1.5}>
          {live.title}
        </UserText>
        {live.description ? <UserText>{live.description}</UserText> : null}
      </Card>
      <Note icon="notifications-outline" text={own ? t('live.reminderNote') : `${t('live.reminderNote')} ${t('live.waitHere')}`} />
      {own && <Button icon="videocam-outline" label={t('live.goLive')} onPress={() => navigation.replace('GoLive', { id })} />}
      <Button kind="secondary" icon="share-social-outline" label={t('live.share')} onPress={() => setSheet('share')} />
      {own && <Button kind="quiet" label={t('live.cancelWebinar')} busy={cancel.isPending} onPress={askToCancel} />}
      {sheet === 'share' && <ShareSheet live={live} onClose={() => setSheet(undefined)} />}
      {sheet === 'report' && <ReportItem target={{ targetType: 'live', targetId: id }} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
