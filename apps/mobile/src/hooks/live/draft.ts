import { randomId } from '@kosher/crypto/random-id';
import type { LiveRoom } from '@kosher/sdk/live/room';
import { CodedError } from '@kosher/types/errors';
import type { LiveComment } from '@kosher/types/live-room';
import { useEffect, useRef, useState } from 'react';
import { useTask } from '../api';

const waitIn = (error: unknown) => (error instanceof CodedError ? Number(error.details?.retryAfterSeconds ?? 0) : 0);

/** The comment being written. Its text is cleared only once the server has it. */
export function useDraft(room: LiveRoom, slowSeconds: number, onSent: () => void) {
  const [text, setText] = useState('');
  const [replyTo, setReplyTo] = useState<LiveComment>();
  const [wait, setWait] = useState(0);
  const tried = useRef<{ body: string; clientId: string }>(undefined);

  useEffect(() => {
    if (wait <= 0) return;
    const timer = setTimeout(() => setWait(wait - 1), 1_000);
    return () => clearTimeout(timer);
  }, [wait]);

  const sending = useTask(
    (body: string) => {
      if (tried.current?.body !== body) tried.current = { body, clientId: randomId() };
      return room.comment(tried.current.clientId, body, replyTo?.id);
    },
    {
      onSuccess(_comment, body) {
        tried.current = undefined;
        // What was typed while it was on its way stays.
        setText((typed) => (typed.startsWith(body) ? typed.slice(body.length).trimStart() : typed));
        setReplyTo(undefined);
        setWait(slowSeconds);
        onSent();
      },
      onError: (error) => setWait(waitIn(error)),
    },
  );

  const ready = text.trim() !== '' && wait <= 0 && !sending.isPending;
  return {
    text,
    setText,
    replyTo,
    setReplyTo,
    wait,
    ready,
    error: waitIn(sending.error) > 0 ? null : sending.error,
    send: () => void (ready && sending.mutate(text)),
  };
}

export type Draft = ReturnType<typeof useDraft>;
