import { z } from 'zod';
import { noReply, route, serverEvent } from './contract';
import { byId, id, pageOf, paging, text } from './fields';
import { business, person } from './users';

export const relation = z.enum(['self', 'none', 'requested', 'asksMe', 'friend', 'blocked']);
export type Relation = z.infer<typeof relation>;

export const personProfile = person.extend({
  isPrivate: z.boolean(),
  business: business.nullable(),
  relation,
  /** A private account, and the viewer is not a friend. */
  locked: z.boolean(),
  acceptsContact: z.boolean(),
});
export type PersonProfile = z.infer<typeof personProfile>;

export const peopleRoutes = {
  search: route({
    method: 'GET',
    path: '/users',
    summary: 'Find people by name or exact username',
    access: 'member',
    rate: { points: 120, seconds: 60 },
    input: z.object({ q: text(1, 64), ...paging }),
    reply: pageOf(person),
  }),
  profile: route({
    method: 'GET',
    path: '/users/:id',
    summary: "Another account's profile",
    access: 'unblocked',
    input: byId,
    reply: personProfile,
  }),
  friends: route({
    method: 'GET',
    path: '/friends',
    summary: 'Friends, or requests received or sent',
    access: 'member',
    input: z.object({ relation: relation.extract(['friend', 'asksMe', 'requested']).default('friend'), ...paging }),
    reply: pageOf(person),
  }),
  befriend: route({
    method: 'PUT',
    path: '/friends/:id',
    summary: 'Ask for friendship, or accept a request',
    access: 'unblocked',
    rate: { points: 200, seconds: 3600 },
    input: byId,
    reply: z.object({ relation }),
  }),
  unfriend: route({
    method: 'DELETE',
    path: '/friends/:id',
    summary: 'Cancel or decline a request, or end a friendship',
    access: 'member',
    input: byId,
    reply: noReply,
  }),
  blocked: route({
    method: 'GET',
    path: '/blocks',
    summary: 'The people whom this account blocks',
    access: 'member',
    input: z.object(paging),
    reply: pageOf(person),
  }),
  block: route({
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Block a person',
    access: 'member',
    input: byId,
    reply: noReply,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Lift a block',
    access: 'member',
    input: byId,
    reply: noReply,
  }),
};

export const relationChanged = serverEvent('relation:changed', z.object({ userId: id }));
