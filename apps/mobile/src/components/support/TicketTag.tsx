import type { Ticket } from '@kosher/types/support';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Badge';

const TONES = { open: 'warning', answered: 'success', closed: 'muted' } as const;

export function TicketTag({ state }: Pick<Ticket, 'state'>) {
  const { t } = useTranslation();
  return <Tag tone={TONES[state]} label={t(`support.state_${state}`)} />;
}
