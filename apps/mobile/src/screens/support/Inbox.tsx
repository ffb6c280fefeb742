import { deskRoutes, dutyChanged, TICKET_STATES, type StaffTicket as Ticket } from '@kosher/types/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAction, usePages } from '../../hooks/api';
import { useNow, useServerEvent } from '../../hooks/client';
import { useDuty } from '../../hooks/support/duty';
import { timeSince } from '../../i18n/format';
import { DESK_POLLING, StaffTicket } from './StaffTicket';

interface InboxProps {
  /** On the Shabbat screen, where only emergencies are within reach. */
  resting?: boolean;
  emergenciesFirst?: boolean;
  onBack?: () => void;
}

function OnCallSwitch() {
  const { t } = useTranslation();
  const { onCall } = useDuty();
  const change = useAction(deskRoutes.setOnCall);
  return (
    <Card flush>
      <SwitchRow icon="medkit-outline" label={t('support.onCall')} detail={t('support.onCallDetail')} value={onCall} onChange={(value) => change.mutate({ onCall: value })} />
    </Card>
  );
}

/** It opens a ticket in its own place, because the Shabbat screen has no navigator. */
export function Inbox({ resting, emergenciesFirst = resting, onBack }: InboxProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [show, setShow] = useState<Ticket['state'] | 'emergencies'>(emergenciesFirst ? 'emergencies' : 'open');
  const [opened, setOpened] = useState<Ticket | null>(null);
  const tickets = usePages(deskRoutes.inbox, { show }, DESK_POLLING);
  useServerEvent(dutyChanged, () => void tickets.reload());
  if (opened) return <StaffTicket listed={opened} onBack={() => setOpened(null)} />;

  const filters = [
    ...TICKET_STATES.map((value) => ({ value, label: t(`support.state_${value}`) })),
    { value: 'emergencies' as const, label: t('support.emergencies') },
  ];
  const header = !resting && (
    <>
      <OnCallSwitch />
      <Chips label={t('support.inbox')} options={filters} value={show} onChange={setShow} />
    </>
  );
  return (
    <Screen title={t('support.inbox')} onBack={onBack} scroll={false}>
      <PagedList
        pages={tickets}
        header={header}
        empty={{ icon: 'file-tray-outline', title: t('support.inboxEmpty'), body: t('support.inboxEmptyBody') }}
        renderItem={(ticket) => (
          <PersonRow
            person={ticket.user}
            detail={ticket.subject}
            onPress={() => setOpened(ticket)}
            end={<Tag tone={ticket.emergency ? 'danger' : 'muted'} icon={ticket.emergency ? 'warning' : undefined} label={[ticket.emergency && t('support.emergencies'), timeSince(ticket.createdAt, now)].filter(Boolean).join(' · ')} />}
          />
        )}
      />
    </Screen>
  );
}

export const InboxScreen = () => <Inbox />;
export const EmergenciesScreen = () => <Inbox emergenciesFirst />;
