import type { Entry } from './entries';
import type { Edit } from './ledger';
import { isEnded, isIntact } from './records';

const isReaction = ({ purpose }: Entry) => purpose === 'reaction';

/** Takes back on this device a change that the server has refused. `queue` is the chat's outbox. */
export async function undoRefused(edit: Edit, refused: Entry, queue: Entry[]) {
  const { undo, targetId, order, note } = refused;
  if (!undo) return;
  // A later change of the same thing is what shows. If that is refused too, both are taken back.
  const later = queue.find(
    (entry) =>
      entry.undo && entry.order > order && entry.targetId === targetId && isReaction(entry) === isReaction(refused),
  );
  if (later) return edit.keep({ ...later, undo });

  const chat = edit.chat(refused.peerId);
  const current = await chat.get(undo);
  if (!current || current.content.kind === 'erased') return;
  if (note.type !== 'wise')
    return chat.put(isIntact(current) ? { ...current, content: undo.content, revision: undo.revision } : undo);
  if (isEnded(current) || current.wise.mine?.at !== note.at) return;
  await chat.put({ ...current, wise: { ...current.wise, mine: undo.wise.mine } });
}
