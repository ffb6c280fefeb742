import { zodResolver } from '@hookform/resolvers/zod';
import { emergencyFields, supportRoutes, type Ticket } from '@kosher/types/support';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmergencyNumbers } from '../../components/support/EmergencyNumbers';
import { Thread } from '../../components/support/Thread';
import { TicketTag } from '../../components/support/TicketTag';
import { WriteBar } from '../../components/support/WriteBar';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Note } from '../../components/ui/States';
import { useAction, usePages } from '../../hooks/api';
import { OWN_SUPPORT, useSupportStatus } from '../../hooks/support/status';

const ALERT_TONES = {
  nobodyOnCall: 'danger',
  alerting: 'warning',
  unacknowledged: 'danger',
  acknowledged: 'success',
} as const;

interface Framed {
  /** Given on the Shabbat screen, which stands outside the navigator. */
  onBack?: () => void;
}

function EmergencyForm({ onBack, onRaised }: Framed & { onRaised: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(emergencyFields), defaultValues: { description: '' } });
  const raise = useAction(supportRoutes.raiseEmergency, { refresh: OWN_SUPPORT, onError: () => undefined });
  const submit = form.handleSubmit((fields) => raise.mutate(fields, { onSuccess: onRaised }));
  const footer = (
    <>
      <FailureNote error={raise.error} />
      <Button label={t('support.alertOnCall')} busy={raise.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('support.emergency')} onBack={onBack} footer={footer}>
      <EmergencyNumbers />
      <FormField
        multiline
        control={form.control}
        name="description"
        label={t('support.description')}
        hint={t('support.descriptionHint')}
      />
    </Screen>
  );
}

function EmergencyChat({
  ticket: { id, state, alert },
  onBack,
  onAnother,
}: Framed & { ticket: Ticket; onAnother: () => void }) {
  const { t } = useTranslation();
  const messages = usePages(supportRoutes.messages, { ticketId: id });
  const add = useAction(supportRoutes.addToEmergency, { refresh: OWN_SUPPORT, onError: () => undefined });
  const closed = state === 'closed';
  const footer = !closed && (
    <WriteBar label={t('support.yourMessage')} send={(body) => add.mutateAsync({ id, body })} />
  );
  return (
    <Screen title={t('support.emergency')} onBack={onBack} scroll={false} footer={footer}>
      <Thread pages={messages} header={<EmergencyNumbers />}>
        {alert && !closed ? (
          <Note tone={ALERT_TONES[alert]} text={t(`support.alert_${alert}`)} />
        ) : (
          <TicketTag state={state} />
        )}
        <Button kind={closed ? 'danger' : 'quiet'} label={t('support.newEmergency')} onPress={onAnother} />
      </Thread>
    </Screen>
  );
}

/** The numbers and the form show at once, with no network too. A recent ticket takes the form's place. */
export function Emergency({ onBack }: Framed) {
  const ticket = useSupportStatus().data?.emergency;
  const [another, setAnother] = useState(false);
  if (!ticket || another) return <EmergencyForm onBack={onBack} onRaised={() => setAnother(false)} />;
  return <EmergencyChat ticket={ticket} onBack={onBack} onAnother={() => setAnother(true)} />;
}

export const EmergencyScreen = () => <Emergency />;
