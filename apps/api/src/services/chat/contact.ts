import type { Context } from '../../context';
import { isWelcome } from '../../policies/sending';
import { readSendFacts } from './send-facts';

/** Whether one account may write to or call another. Not for use inside `transact`. */
export async function mayContact(ctx: Context, senderId: string, recipientId: string): Promise<boolean> {
  const [facts] = await readSendFacts(ctx, [{ senderId, recipientId }]);
  if (!facts?.peer || senderId === recipientId || facts.blocksPeer || facts.blockedByPeer) return false;
  return isWelcome(facts) || !facts.peer.friendsOnly;
}
