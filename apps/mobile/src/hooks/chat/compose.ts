import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import type { Attachment } from '@kosher/types/attachments';
import { useRef, useState } from 'react';
import { tick } from '../../platform/haptics';
import { useAttach } from '../media/use-attach';
import { useDraft } from './conversation';
import { useChatActions } from './messenger';

/** What the next message is to an earlier one. An edit has a text of its own, so that it leaves the draft alone. */
export type Intent = { type: 'reply'; message: ChatMessage } | { type: 'edit'; message: ChatMessage; text: string };

/** The message in the making. Whatever is refused goes back into it. */
export function useComposition(chat: Chat, intent: Intent | null, setIntent: (intent: Intent | null) => void) {
  const { peerId } = chat;
  const actions = useChatActions();
  const attach = useAttach();
  const [draft, setDraft] = useDraft(chat);
  const [error, setError] = useState<unknown>(null);
  const handingOver = useRef(false);

  const edit = intent?.type === 'edit' ? intent : null;
  const replyTo = intent?.type === 'reply' ? intent.message.id : undefined;
  const text = edit?.text ?? draft;
  const words = text.trim();
  const ready = edit
    ? words !== '' || edit.message.content.kind !== 'text'
    : !attach.busy && (words !== '' || attach.results.length > 0);

  function type(typed: string) {
    setError(null);
    if (edit) return setIntent({ ...edit, text: typed });
    setDraft(typed);
    if (typed) actions.typing(peerId).catch(() => undefined);
  }

  /** The composer empties at once, so that the next message can be typed while this one is stored. */
  async function send([first, ...others]: Attachment[]) {
    setDraft('');
    setIntent(null);
    tick();
    try {
      const content = first ? { kind: 'attachment' as const, attachment: first } : { kind: 'text' as const };
      await actions.send(peerId, { ...content, text: words }, { replyTo });
    } catch (refusal) {
      setIntent(intent);
      setDraft((since) => [text, since].filter(Boolean).join('\n'));
      throw refusal;
    }
    if (first) attach.sent(first);
    for (const attachment of others) {
      await actions.send(peerId, { kind: 'attachment', attachment, text: '' });
      attach.sent(attachment);
    }
  }

  function submit() {
    if (!ready || handingOver.current) return;
    setError(null);
    if (edit) return void actions.edit(peerId, edit.message.id, words).then(() => setIntent(null), setError);
    handingOver.current = attach.results.length > 0;
    void send(attach.results)
      .catch(setError)
      .finally(() => (handingOver.current = false));
  }

  async function sendRecording(attachment: Attachment) {
    await actions.send(peerId, { kind: 'attachment', attachment, text: '' }, { replyTo });
    setIntent(null);
    tick();
  }

  return { text, attach, error, ready, type, submit, sendRecording };
}
