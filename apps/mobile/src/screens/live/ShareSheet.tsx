import { LIVE_LIMITS, liveRoutes, type LiveSession } from '@kosher/types/live';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { SearchBox } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { FailureNote } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import { useAccount } from '../../hooks/account';
import { usePages, useTask } from '../../hooks/api';
import { useChatActions } from '../../hooks/chat/messenger';
import { useClient } from '../../hooks/client';
import { useSettled } from '../../hooks/forms';
import { isolate } from '../../i18n/languages';

export function ShareSheet({ live, onClose }: { live: LiveSession; onClose: () => void }) {
  const { t } = useTranslation();
  const { api, baseUrl } = useClient();
  const chat = useChatActions();
  const own = useAccount().id === live.host.id;
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const { id, title } = live;
  const invitees = usePages(liveRoutes.invitees, { id, q: useSettled(typed) });

  function closeWith(message: string) {
    onClose();
    showToast(message);
  }
  const share = useTask(
    async () => {
      // The server checks everyone first, so no card goes to someone who could not open it.
      await api.call(liveRoutes.share, { id, userIds: chosen });
      for (const userId of chosen) await chat.send(userId, { kind: 'card', card: { type: 'live', id, title }, text: '' });
    },
    { onSuccess: () => closeWith(t('live.shared')), onError: () => undefined },
  );
  const copy = useTask(() => setStringAsync(`${baseUrl}/live/${id}`), { onSuccess: () => closeWith(t('live.linkCopied')) });

  const header = (
    <>
      <SearchBox label={t('common.search')} value={typed} onChangeText={setTyped} maxLength={80} />
      {!own && (
        <Text size="small" color="muted">
          {t('live.shareRule')}
        </Text>
      )}
    </>
  );
  const footer = (
    <>
      <FailureNote error={share.error} />
      {chosen.length > 0 ? (
        <Button icon="send" label={t('live.shareWith', { count: chosen.length })} busy={share.isPending} onPress={() => share.mutate()} />
      ) : (
        <Button kind="secondary" icon="link-outline" label={t('live.copyLink')} onPress={() => copy.mutate()} />
      )}
    </>
  );
  return (
    <Sheet open scroll={false} title={t('live.shareTitle')} onClose={onClose} footer={footer}>
      <PagedList
        pages={invitees}
        header={header}
        empty={{ icon: 'people-outline', title: t('live.nobodyToShare') }}
        renderItem={(person) => {
          const picked = chosen.includes(person.id);
          return (
            <Row
              role="checkbox"
              aria-checked={picked}
              label={isolate(person.displayName)}
              disabled={!picked && chosen.length >= LIVE_LIMITS.sharesAtOnce}
              start={<PersonAvatar person={person} size={40} />}
              end={<Icon name={picked ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={picked ? 'accent' : 'muted'} />}
              onPress={() => setChosen(picked ? chosen.filter((other) => other !== person.id) : [...chosen, person.id])}
            />
          );
        }}
      />
    </Sheet>
  );
}
