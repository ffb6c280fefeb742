import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/ui/PersonRow';
import { Note } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useNow } from '../../hooks/client';
import { dateAndTime } from '../../i18n/format';

export function OwnCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const now = useNow();
  const { suspendedUntil } = account;
  return (
    <>
      <PersonRow person={account} onPress={() => navigation.navigate('Profile', { userId: account.id })} />
      {Object.keys(account.pending).length > 0 && (
        <Note tone="warning" icon="time-outline" text={t('accounts.pending')} />
      )}
      {suspendedUntil && Date.parse(suspendedUntil) > now ? (
        <Note tone="danger" text={t('accounts.suspended', { until: dateAndTime(suspendedUntil) })} />
      ) : null}
    </>
  );
}
