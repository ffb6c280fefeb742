import type { ChatMessage } from '@kosher/sdk/chat/types';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/ui/Sheet';
import { FailureNote, Spinner } from '../../components/ui/States';
import { showToast } from '../../components/ui/Toast';
import { useTask } from '../../hooks/api';
import { useChatActions } from '../../hooks/chat/messenger';
import { PersonChooser } from './PersonChooser';

export function PassOnSheet({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  const { t } = useTranslation();
  const { forward } = useChatActions();
  const task = useTask((toPeerId: string) => forward(message.peerId, message.id, toPeerId), {
    onError: () => undefined,
    onSuccess() {
      onClose();
      showToast(t('chat.forwardDone'));
    },
  });
  return (
    <Sheet open scroll={false} title={t('chat.forwardTo')} onClose={onClose}>
      {task.isPending ? (
        <Spinner />
      ) : (
        <PersonChooser note={<FailureNote error={task.error} />} onChoose={({ id }) => task.mutate(id)} />
      )}
    </Sheet>
  );
}
