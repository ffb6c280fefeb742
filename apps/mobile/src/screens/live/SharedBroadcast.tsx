import { useTranslation } from 'react-i18next';
import { BroadcastStatus } from '../../components/live/BroadcastCard';
import { Tag } from '../../components/ui/Badge';
import { useBroadcast } from '../../hooks/live/broadcasts';

/** For a broadcast's card in a chat: whether it is scheduled, live or ended, kept up to date. */
export function SharedBroadcast({ id }: { id: string }) {
  const { t } = useTranslation();
  const { query, unavailable } = useBroadcast(id);
  if (unavailable) return <Tag tone="muted" label={t('live.unavailable')} />;
  return query.data ? <BroadcastStatus live={query.data} /> : null;
}
