import { attachment } from '@kosher/types/attachments';
import type { ReviewCase } from '@kosher/types/moderation';
import { useMemo } from 'react';
import { UserText } from '../../components/ui/Text';
import { ChatAttachment } from '../media/ChatAttachment';

/** What a recipient showed the moderators from a chat. The file is decrypted here, with the key that came with it. */
export function ChatCase({ item: { text, details } }: { item: ReviewCase }) {
  const file = useMemo(() => attachment.safeParse(details.attachment).data, [details]);
  return (
    <>
      {text ? <UserText selectable>{text}</UserText> : null}
      {file && <ChatAttachment attachment={file} own={false} />}
    </>
  );
}
