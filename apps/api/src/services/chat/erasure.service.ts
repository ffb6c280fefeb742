// Every way in which ciphertext and files leave the server before their account does.
import type { Acceptance, Send } from '@kosher/types/chat';
import { and, between, eq, inArray, isNotNull, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, envelopes, lanes, messages, pictureRules } from '../../db/schema/chat';
import { devices } from '../../db/schema/keys';
import { transact } from '../../db/transact';
import { DAY, fromNow } from '../../lib/clock';
import { releaseMedia } from '../media/claims.service';
import { hasMember, inConversation, senderId } from './members';

export type Placed = Acceptance & { position: number; isFirst: boolean };

const EXPIRY_SLICE = 500;
// Well past a lane's life, and past any retry of a receipt.
const KEEP_UNUSED = 30 * DAY;

const isVault = eq(devices.kind, 'vault');
const isMessage = eq(messages.purpose, 'message');

const envelopesOfRows = (rows: SQL | undefined, holders?: SQL) => sql`
  select ${devices.id}, ${messages.position} from ${messages}
  join ${conversations} on ${inConversation}
  join ${devices} on ${devices.userId} in (${conversations.firstId}, ${conversations.secondId})
  where ${and(rows, holders)}`;

/** `rows` is a condition on messages, and `holders` one on devices. */
const dropEnvelopes = (ctx: Context, rows: SQL | undefined, holders?: SQL) =>
  ctx.db
    .delete(envelopes)
    .where(sql`(${envelopes.deviceId}, ${envelopes.position}) in (${envelopesOfRows(rows, holders)})`);

async function dropFiles(ctx: Context, rows: SQL | undefined) {
  const withFile = and(rows, isNotNull(messages.mediaId));
  const files = await ctx.db.select({ mediaId: messages.mediaId }).from(messages).where(withFile);
  if (files.length === 0) return;
  await ctx.db.update(messages).set({ mediaId: null }).where(withFile);
  await releaseMedia(
    ctx,
    files.flatMap(({ mediaId }) => mediaId ?? []),
  );
}

/** Takes messages, with their edits and reactions, out of every mailbox and vault. Call it in a transaction. */
export async function removeMessages(tx: Context, rows: SQL | undefined) {
  await dropEnvelopes(tx, rows);
  await dropFiles(tx, rows);
  await tx.db.update(messages).set({ status: 'removed', expiresAt: null }).where(rows);
}

async function eraseOwnCopies(tx: Context, userId: string, ownRows: SQL, rows: SQL | undefined) {
  await dropEnvelopes(tx, rows, and(isVault, eq(devices.userId, userId)));
  await tx.db
    .update(messages)
    .set({
      // Else one that was read from the vault and deleted would look as if a block had dropped it.
      status: sql`case when ${ownRows} or ${messages.erasedByRecipient} or ${messages.status} = 'removed'
        then ${messages.status} else 'delivered' end`,
      erasedBySender: sql`${messages.erasedBySender} or ${ownRows}`,
      erasedByRecipient: sql`${messages.erasedByRecipient} or not ${ownRows}`,
    })
    .where(and(rows, isMessage));
  await dropFiles(tx, and(rows, eq(messages.erasedBySender, true), eq(messages.erasedByRecipient, true)));
}

/** Only the reader of a message starts its timer, and only once. */
const startTimers = (tx: Context, conversationId: string, isFirst: boolean, timers: NonNullable<Send['expiries']>) =>
  tx.db.execute(sql`
    update messages m set expires_at = to_timestamp(t.at / 1000)
    from json_to_recordset(${JSON.stringify(timers)}::text::json) as t(seq int, at float8), messages original
    where original.conversation_id = ${conversationId} and original.seq = t.seq and original.purpose = 'message'
      and original.from_first <> ${isFirst} and original.status <> 'removed' and original.expires_at is null
      and m.conversation_id = original.conversation_id and m.seq = original.seq`);

/** What a stored send does to earlier ones. Running it again changes nothing. */
export async function applyEffects(ctx: Context, userId: string, send: Send, placed: Placed) {
  const { purpose, erase, expiries, pictures } = send;
  const { conversationId, isFirst } = placed;
  if (!conversationId || !(erase || expiries || ['edit', 'retract', 'settings'].includes(purpose))) return;
  const here = eq(messages.conversationId, conversationId);
  const earlier = and(here, eq(messages.seq, placed.seq), lt(messages.position, placed.position));

  await transact(ctx, async (tx) => {
    if (purpose === 'retract') await removeMessages(tx, earlier);
    if (purpose === 'edit' || purpose === 'settings') {
      // A vault that a block kept the new edition from keeps the old.
      const replaced = sql`exists (select from envelopes newer
        where newer.device_id = ${devices.id} and newer.position = ${placed.position})`;
      await dropEnvelopes(tx, and(earlier, inArray(messages.purpose, ['message', purpose])), and(isVault, replaced));
    }
    if (purpose === 'settings' && pictures) {
      const row = { userId, rule: pictures };
      await tx.db.insert(pictureRules).values(row).onConflictDoUpdate({ target: pictureRules.userId, set: row });
    }
    if (erase) {
      const named = or(between(messages.seq, 1, erase.upTo), inArray(messages.seq, erase.seqs));
      await eraseOwnCopies(tx, userId, sql`(${eq(messages.fromFirst, isFirst)})`, and(here, named));
    }
    if (expiries) await startTimers(tx, conversationId, isFirst, expiries);
  });
}

export async function expireMessages(ctx: Context) {
  const due = () =>
    ctx.db
      .select({ id: messages.id })
      .from(messages)
      .where(lte(messages.expiresAt, ctx.clock.now()))
      .limit(EXPIRY_SLICE);
  for (let rows = await due(); rows.length > 0; rows = await due()) {
    const ids = rows.map(({ id }) => id);
    await transact(ctx, (tx) => removeMessages(tx, inArray(messages.id, ids)));
  }
}

export const emptyVault = (ctx: Context, { deviceId }: { deviceId: string }) =>
  ctx.db.delete(envelopes).where(eq(envelopes.deviceId, deviceId));

/** The other person keeps the words. The files of the closed account go, and its id leaves every conversation. */
export async function leaveConversations(ctx: Context, { userId }: { userId: string }) {
  const idsWhere = (condition: SQL) =>
    inArray(
      messages.id,
      ctx.db
        .select({ id: messages.id })
        .from(messages)
        .innerJoin(conversations, inConversation)
        .where(and(hasMember(userId), condition)),
    );
  await dropFiles(ctx, idsWhere(sql`(${senderId} = ${userId} or ${messages.erasedBySender})`));
  await ctx.db
    .update(messages)
    .set({ erasedByRecipient: true })
    .where(idsWhere(sql`${senderId} <> ${userId} and ${messages.mediaId} is not null`));
  await ctx.db.update(conversations).set({ firstId: null, couponId: null }).where(eq(conversations.firstId, userId));
  await ctx.db.update(conversations).set({ secondId: null, couponId: null }).where(eq(conversations.secondId, userId));
  await ctx.db.delete(conversations).where(and(isNull(conversations.firstId), isNull(conversations.secondId)));
  await ctx.db.delete(pictureRules).where(eq(pictureRules.userId, userId));
}

/** Old receipts, notices and Welcomes that no envelope needs any more. */
export async function dropSpentRouting(ctx: Context) {
  const cutoff = fromNow(ctx.clock, -KEEP_UNUSED);
  const unneeded = (link: SQL) => sql`not exists (select from ${envelopes} where ${link})`;
  await ctx.db
    .delete(messages)
    .where(and(sql`not ${isMessage}`, lt(messages.createdAt, cutoff), unneeded(eq(envelopes.messageId, messages.id))));
  await ctx.db.delete(lanes).where(and(lt(lanes.createdAt, cutoff), unneeded(eq(envelopes.laneId, lanes.id))));
}
