import { supportRoutes } from '@kosher/types/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Thread } from '../../components/support/Thread';
import { TicketTag } from '../../components/support/TicketTag';
import { WriteBar } from '../../components/support/WriteBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Note } from '../../components/ui/States';
import type { ScreenProps } from '../../destinations';
import { useAction, usePages } from '../../hooks/api';
import { useLeaveGuard } from '../../hooks/forms';
import { OWN_SUPPORT, useSupportStatus } from '../../hooks/support/status';
import { israelTime } from '../../i18n/israel-time';

export function Support({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const { data: status, isError } = useSupportStatus();
  const messages = usePages(supportRoutes.messages, {});
  const write = useAction(supportRoutes.write, { refresh: OWN_SUPPORT, onError: () => undefined });
  const [unsent, setUnsent] = useState(false);
  useLeaveGuard(unsent);

  const closed = status?.open === false;
  const empty = messages.items.length === 0 && !messages.loading && !messages.error;
  const emergencyRuns = status?.emergency != null && status.emergency.state !== 'closed';
  const footer = (
    <>
      {(closed || isError || emergencyRuns) && <Button kind="danger" icon="warning-outline" label={t('support.emergency')} onPress={() => navigation.navigate('Emergency')} />}
      <WriteBar label={t('support.yourMessage')} disabled={closed} send={(body) => write.mutateAsync({ body })} onDraft={setUnsent} />
    </>
  );
  return (
    <Screen title={t('support.title')} scroll={false} footer={footer}>
      <Thread pages={messages}>
        {status?.ticket && <TicketTag state={status.ticket.state} />}
        {closed && <Note icon="flame-outline" text={t('support.closedUntil', { when: israelTime(status.changesAt) })} />}
        {empty && !closed && <EmptyCard icon="help-buoy-outline" title={t('support.emptyTitle')} body={t('support.emptyBody')} />}
      </Thread>
    </Screen>
  );
}
