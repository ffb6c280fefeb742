// Who may use each route and event, generated from their declarations.
import type { Access } from '@kosher/types/contract';
import { io } from 'socket.io-client';
import { describe, expect, it } from 'vitest';
import { ROLES, type Role } from './cast';
import { doors } from './doors';
import type { Stage } from './stage';

/** A moderator has no more right to someone's item than a stranger has: staff have routes of their own. */
const ADMITTED: Partial<Record<Access, Role[]>> = {
  unblocked: ['stranger', 'friend', 'owner', 'moderator', 'unverified'],
  friends: ['friend', 'owner'],
  owner: ['owner'],
};
const REFUSALS = ['NOT_FOUND', 'FORBIDDEN', 'MEDIA_GONE', 'MEDIA_NOT_UPLOADED', 'LIVE_NOT_JOINED'];

// The gate comes before the body is read, so whoever passes it is told of the bad body, and nothing changes.
const UNREADABLE = { input: null, body: '{' };
const PAST_THE_GATE = 'INVALID_INPUT';

function atTheGate(access: Access, role: Role) {
  if (access !== 'staff' || role === 'moderator') return PAST_THE_GATE;
  return role === 'unverified' ? 'SECOND_FACTOR_REQUIRED' : 'FORBIDDEN';
}

export function testMatrix({ server, cast, fixtures, knock }: Stage) {
  describe('the gate', () => {
    it.each(doors)('$label is for $access', async (door) => {
      if ('method' in door) {
        const { outcome } = await knock(null, door, UNREADABLE);
        expect(outcome).toBe(door.access === 'anyone' ? PAST_THE_GATE : 'UNAUTHENTICATED');
      }
      const outcomes = await Promise.all(
        ROLES.map(async (role) => [role, (await knock(cast[role], door, UNREADABLE)).outcome]),
      );
      expect(outcomes).toEqual(ROLES.map((role) => [role, atTheGate(door.access, role)]));
    });

    it('opens no socket, and so no event, to an anonymous caller', async () => {
      const socket = io(server.url, { reconnection: false, forceNew: true });
      const refusal = await new Promise((resolve) =>
        socket.on('connect_error', resolve).on('connect', () => resolve(null)),
      );
      socket.close();
      expect(refusal).toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
    });
  });

  describe("someone's item", () => {
    const guarded = doors.filter(({ access }) => access in ADMITTED);

    it('has a fixture for each route and event that names one, and no other', () => {
      expect(Object.keys(fixtures).sort()).toEqual(guarded.map(({ label }) => label).sort());
    });

    it.each(guarded)('$label is for $access', async (door) => {
      const fixture = fixtures[door.label];
      if (!fixture) throw new Error('Add a fixture for it, in this folder.');
      const outcomes: Record<string, string> = {};
      const expected: Record<string, string> = {};
      for (const role of ROLES) {
        const who = cast[role];
        const answer = await knock(who, door, await fixture.make(who));
        const dropped = answer.outcome === 'allowed' && fixture.reached && !(await fixture.reached(who, answer));
        outcomes[role] = dropped || REFUSALS.includes(answer.outcome) ? 'refused' : answer.outcome;
        expected[role] = fixture.except?.[role] ?? (ADMITTED[door.access]?.includes(role) ? 'allowed' : 'refused');
        await fixture.tidy?.(who);
      }
      expect(outcomes).toEqual(expected);
    });

    it("is not reached by naming it after one's own upload", async () => {
      const append = fixtures['PATCH /media/uploads/:key'];
      const [named, other] = [await append?.make(cast.owner), await append?.make(cast.owner)];
      const [namedPath, otherKey] = [`/media/uploads/${Object(named?.input).key}`, Object(other?.input).key];
      const { send } = cast.owner.client.api;
      await send({ method: 'PATCH', url: `${namedPath}?/${otherKey}`, headers: named?.headers, data: named?.body });
      expect((await send({ url: `/media/uploads/${otherKey}` })).headers['upload-offset']).toBe('0');
    });
  });
}
