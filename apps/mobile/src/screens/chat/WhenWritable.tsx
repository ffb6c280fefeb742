import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import { activeDeviceId } from '@kosher/sdk/identity/types';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '../../components/chat/wording';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { Button } from '../../components/ui/Button';
import { Inline } from '../../components/ui/Layout';
import { Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useChatActions, useIdentityState } from '../../hooks/chat/messenger';
import { useRelationSteps } from '../../hooks/people/relation';
import { isolate } from '../../i18n/languages';

const MOST_REPORTED = 10;

/** Shows the composer, or what has to happen before the user can write. */
export function WhenWritable({ chat, messages, children }: PropsWithChildren<{ chat: Chat; messages: ChatMessage[] }>) {
  const { t } = useTranslation();
  const { acceptRequest, report } = useChatActions();
  const identity = useIdentityState();
  const { peerId } = chat;
  const { take, askThenTake, running } = useRelationSteps({ id: peerId, displayName: nameOf(chat) });
  const accept = useTask(() => acceptRequest(peerId));
  const [reporting, setReporting] = useState(false);

  if (chat.closed) return <Note text={t('errors.CHAT_CLOSED')} />;
  if (identity.status !== 'loading' && !activeDeviceId(identity))
    return <Note tone="warning" text={t('chat.noKeys')} />;
  if (chat.blocked) {
    return (
      <>
        <Note icon="ban-outline" text={t('errors.PEER_BLOCKED')} />
        <Button
          kind="secondary"
          label={t('accounts.unblock')}
          busy={running === 'unblock'}
          onPress={() => take('unblock')}
        />
      </>
    );
  }
  if (!chat.request) return children;

  const received = messages.filter(({ own, content }) => !own && 'text' in content).slice(0, MOST_REPORTED);
  return (
    <>
      <Text center size="small" color="muted" maxScale={1.25}>
        {t('chat.requestBody', { name: isolate(nameOf(chat)) })}
      </Text>
      <Inline wrap justify="center">
        <Button compact label={t('chat.accept')} busy={accept.isPending} onPress={() => accept.mutate()} />
        <Button compact kind="secondary" label={t('accounts.block')} onPress={() => askThenTake('block')} />
        {received.length > 0 && (
          <Button compact kind="secondary" label={t('chat.report')} onPress={() => setReporting(true)} />
        )}
      </Inline>
      <ReportSheet
        open={reporting}
        onClose={() => setReporting(false)}
        note={t('chat.reportNote')}
        onSubmit={(reason) =>
          report(
            peerId,
            received.map(({ id }) => id),
            reason,
          )
        }
      />
    </>
  );
}
