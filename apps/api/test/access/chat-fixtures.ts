import { randomBytes, randomUUID } from 'node:crypto';
import { commitTo, makeFrankingKey } from '@kosher/crypto/franking';
import { sessionClaim, sign } from '@kosher/crypto/signing';
import { callRequests, type Admission } from '@kosher/types/calls';
import { chatRoutes } from '@kosher/types/chat';
import { pairName } from '@kosher/types/chat-content';
import { keyRoutes } from '@kosher/types/keys';
import { TUS_VERSION, uploadRoutes } from '@kosher/types/media';
import { and, eq, inArray } from 'drizzle-orm';
import { calls } from '../../src/db/schema/calls';
import { envelopes } from '../../src/db/schema/chat';
import { stampFor } from '../../src/services/chat/stamps';
import { pdfOfSize } from '../support/pdf';
import type { Player } from './cast';
import { about, once, type Fixtures } from './fixture';

const TUS = { 'tus-resumable': TUS_VERSION };
const PART = { ...TUS, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' };

export const chatFixtures: Fixtures = ({ owner, partner }, server) => {
  async function newPhoto() {
    const sent = await partner.queuePhoto(owner);
    await owner.sees(partner, sent);
    return sent;
  }
  // One that is handed over for review opens to moderators, so it is kept apart.
  const [photo, reviewed] = [once(newPhoto), once(newPhoto)];
  const conversation = async () =>
    (await photo()) && ((await owner.call(chatRoutes.standing, { id: partner.id })).id ?? '');
  const recipientsOf = (who: Player) => who.identity.recipientsOf(who.id);
  const vault = async () => (await recipientsOf(owner)).devices.find((device) => device.vault)?.id ?? '';
  const lane = once(async () => {
    const id = randomUUID();
    await partner.call(chatRoutes.openLane, { id, deviceId: owner.deviceId(), welcome: 'AAAA' });
    return id;
  });

  const file = pdfOfSize(1_000);
  async function newUpload(finished = false) {
    const headers = { ...TUS, 'upload-length': file.length, 'upload-metadata': `name ${btoa('a.pdf')}` };
    const begun = await owner.client.api.send({ method: 'POST', url: uploadRoutes.begin.path, headers });
    const key = String(begun.headers.location).slice(-36);
    if (finished)
      await owner.client.api.send({ method: 'PATCH', url: `/media/uploads/${key}`, headers: PART, data: file });
    return key;
  }

  const sendIds = new Map<Player, string>();
  async function sendToOwner(who: Player) {
    const to = who === owner ? partner : owner;
    const [own, peer] = [await recipientsOf(who), await recipientsOf(to)];
    const others = [...own.devices, ...peer.devices].filter(({ id }) => id !== who.deviceId());
    const id = randomUUID();
    sendIds.set(who, id);
    return {
      id,
      to: to.id,
      purpose: 'message',
      commitment: randomBytes(32).toString('base64'),
      lists: { own: own.listVersion, peer: peer.listVersion },
      envelopes: others.map((device) => ({ deviceId: device.id, laneId: randomUUID(), index: 0, body: 'AAAA' })),
    };
  }

  async function genuineReport() {
    const { id: messageId } = await partner.say(owner, 'שלום');
    const [frankingKey, at] = [makeFrankingKey(), server.clock.now().getTime()];
    const shown = { messageId, revision: 0, body: 'שלום' };
    const conversationId = pairName(partner.id, owner.id);
    const commitment = commitTo(frankingKey, { ...shown, conversationId, preview: null, fileDigest: null });
    const stamp = stampFor(server.ctx, { commitment, senderId: partner.id, recipientId: owner.id, at });
    return { reason: 'Unfit', messages: [{ ...shown, attachment: null, frankingKey, commitment, stamp, at }] };
  }
  const report = once(genuineReport);

  async function hangUp() {
    const open = await server.ctx.db
      .select()
      .from(calls)
      .where(inArray(calls.state, ['ringing', 'active']));
    for (const { id } of open) await (await owner.connect()).request(callRequests.end, { id });
  }
  const ringing = async () =>
    (await (await partner.connect()).request(callRequests.invite, { calleeId: owner.id, video: false })).call.id;
  async function answered() {
    const id = await ringing();
    await (await owner.connect()).request(callRequests.answer, { id });
    return id;
  }

  return {
    'POST /keys/devices/:id/session': {
      // Signed with the owner's own key, so that only the account stands in the way.
      async make(who) {
        const { keys } = Object(await owner.store.get('keys/device'));
        const { sessionId } = await who.call(keyRoutes.status, {});
        return { input: { id: owner.deviceId(), signature: sign(keys, sessionClaim(owner.deviceId(), sessionId)) } };
      },
    },
    'PUT /keys/parcels': about(vault, { kind: 'history', body: 'sealed' }, 'deviceId'),
    'GET /conversations/with/:id': about(async () => owner.id),
    'GET /conversations/:id/gone': about(conversation),
    'GET /lanes/:id': about(lane),
    'GET /vaults/:id/envelopes': about(vault),
    'POST /messages/reports': { make: async () => ({ input: await report() }) },
    'GET /media/:key': about(async () => (await photo()).attachment.mediaId, {}, 'key'),
    'POST /messages/:id/review': {
      make: async () => ({ input: { id: (await reviewed()).id, attachment: (await reviewed()).attachment } }),
    },
    'message:send': {
      make: async (who) => ({ input: await sendToOwner(who) }),
      async reached(who) {
        const stored = and(eq(envelopes.messageId, sendIds.get(who) ?? ''), eq(envelopes.deviceId, await vault()));
        return (await server.ctx.db.$count(envelopes, stored)) > 0;
      },
    },
    'GET /media/uploads/:key': about(once(newUpload), {}, 'key'),
    'PATCH /media/uploads/:key': {
      make: async () => ({ input: { key: await newUpload() }, headers: PART, body: file }),
    },
    'POST /media/uploads/:key/finish': about(() => newUpload(true), {}, 'key'),
    'DELETE /media/uploads/:key': about(newUpload, {}, 'key'),
    'call:invite': {
      ...about(async () => owner.id, { video: false }, 'calleeId'),
      except: { owner: 'NOT_YOURSELF' },
      async reached(_who, { reply }) {
        return (
          (await (await owner.connect()).request(callRequests.ringing, {}))?.call.id === (reply as Admission).call.id
        );
      },
      tidy: hangUp,
    },
    'call:answer': { ...about(ringing), tidy: hangUp },
    'call:end': { ...about(answered), tidy: hangUp },
    'call:rejoin': { ...about(answered), tidy: hangUp },
  };
};
