import type { Route } from '@kosher/types/contract';
import type { ModStatus } from '@kosher/types/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ui/Toast';
import { errorText } from '../../i18n/error-text';
import { useTask } from '../api';
import { useLeaveGuard } from '../forms';
import { useUploads } from '../media/use-uploads';

interface DraftOptions {
  limits: { characters: number; attachments: number };
  send: (content: { body: string; mediaKeys: string[] }) => Promise<{ modStatus: ModStatus }>;
  refresh: Route[];
  /** Leaves the screen. Without it the draft is emptied for the next one. */
  leave?: () => void;
}

/** The text and files of a post or comment. They stay as they are until the server has taken them. */
export function useDraft({ limits, send, refresh, leave }: DraftOptions) {
  const { t } = useTranslation();
  const [body, setBody] = useState('');
  const uploads = useUploads({ max: limits.attachments });
  const release = useLeaveGuard(body.trim() !== '' || uploads.files.length > 0);
  const sending = useTask(() => send({ body, mediaKeys: uploads.keys }), {
    refresh,
    onError: () => undefined,
    onSuccess({ modStatus }) {
      showToast(t(modStatus === 'pending' ? 'posts.sentForReview' : 'posts.published'));
      setBody('');
      uploads.reset();
      if (!leave) return;
      release();
      leave();
    },
  });
  return {
    uploads,
    field: {
      value: body,
      onChangeText: setBody,
      multiline: true,
      maxLength: limits.characters,
      editable: !sending.isPending,
      error: sending.error ? errorText(sending.error) : undefined,
    },
    button: { busy: sending.isPending, disabled: uploads.busy, onPress: () => sending.mutate() },
  };
}
