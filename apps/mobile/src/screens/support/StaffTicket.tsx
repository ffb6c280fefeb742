import { zodResolver } from '@hookform/resolvers/zod';
import { approvalFields, deskRoutes, dutyChanged, type StaffTicket as Ticket } from '@kosher/types/support';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Thread } from '../../components/support/Thread';
import { TicketTag } from '../../components/support/TicketTag';
import { WriteBar } from '../../components/support/WriteBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { Note } from '../../components/ui/States';
import { useAction, usePages, useRefresh, useReply } from '../../hooks/api';
import { useServerEvent } from '../../hooks/client';
import { isolate } from '../../i18n/languages';

export const DESK_POLLING = { refetchInterval: 10_000 };
const refresh = [deskRoutes.ticket, deskRoutes.messages, deskRoutes.inbox];

function ApprovalForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(approvalFields), defaultValues: { rabbiApprovalNote: '' } });
  const record = useAction(deskRoutes.recordApproval, { refresh });
  return (
    <Card>
      <FormField control={form.control} name="rabbiApprovalNote" label={t('support.approvalNote')} hint={t('support.approvalHint')} />
      <Button kind="secondary" label={t('support.recordApproval')} busy={record.isPending} onPress={form.handleSubmit((fields) => record.mutate({ id, ...fields }))} />
    </Card>
  );
}

export function StaffTicket({ listed, onBack }: { listed: Ticket; onBack: () => void }) {
  const { t } = useTranslation();
  const { id } = listed;
  const { user, emergency, state, alert, rabbiApprovalNote } = useReply(deskRoutes.ticket, { id }, DESK_POLLING).data ?? listed;
  const messages = usePages(deskRoutes.messages, { id }, DESK_POLLING);
  const acknowledge = useAction(deskRoutes.acknowledge, { refresh });
  const close = useAction(deskRoutes.close, { refresh, onSuccess: onBack });
  const reply = useAction(deskRoutes.reply, { refresh, onError: () => undefined });
  const readAgain = useRefresh();
  useServerEvent(dutyChanged, () => void readAgain(...refresh));

  const running = state !== 'closed';
  const needsApproval = running && emergency && !rabbiApprovalNote;
  const footer = running && !needsApproval && <WriteBar label={t('support.yourReply')} send={(body) => reply.mutateAsync({ id, body })} />;
  return (
    <Screen title={user.displayName} onBack={onBack} scroll={false} footer={footer}>
      <Thread asStaff pages={messages} header={emergency && <Note tone="danger" text={t('support.emergency')} />}>
        <TicketTag state={state} />
        {running && emergency && alert !== 'acknowledged' && <Button label={t('support.acknowledge')} busy={acknowledge.isPending} onPress={() => acknowledge.mutate({ id })} />}
        {needsApproval && <ApprovalForm id={id} />}
        {rabbiApprovalNote && <Note tone="success" text={t('support.approvalRecorded', { note: isolate(rabbiApprovalNote) })} />}
        {running && <Button kind="quiet" label={t('support.closeTicket')} busy={close.isPending} onPress={() => close.mutate({ id })} />}
      </Thread>
    </Screen>
  );
}
