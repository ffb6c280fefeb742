import { stampOf } from '@kosher/crypto/franking';
import type { Delivery } from '@kosher/types/chat';
import type { Context } from '../../context';
import { resource } from '../../lib/resources';

export const stampSecret = resource((ctx) => ctx.secretFor('message stamps'));

type Stampable = Pick<Delivery, 'commitment' | 'senderId' | 'recipientId' | 'at'>;

export const stampFor = (ctx: Context, { commitment, senderId, recipientId, at }: Stampable) =>
  commitment && senderId && recipientId ? stampOf(stampSecret(ctx), { commitment, senderId, recipientId, at }) : null;
