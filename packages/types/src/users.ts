import { z } from 'zod';
import { id, timestamp } from './fields';

export const ACCOUNT_TYPES = ['regular', 'business'] as const;
export const ROLES = ['user', 'moderator'] as const;

/** All that one account learns of another. It must never gain the city or Sabbath observance. */
export const person = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
  type: z.enum(ACCOUNT_TYPES),
});
export type Person = z.infer<typeof person>;

export const business = z.object({
  businessName: z.string(),
  category: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
});

export const ownAccount = person.extend({
  authSubject: z.string(),
  role: z.enum(ROLES),
  isPrivate: z.boolean(),
  sabbathObserving: z.boolean(),
  rabbeinuTam: z.boolean(),
  cityId: z.string().nullable(),
  /** Can be found by name. An exact username always works. */
  discoverable: z.boolean(),
  /** Only friends may start a chat or call. */
  friendsOnly: z.boolean(),
  profileComplete: z.boolean(),
  /** The version of the privacy notice last accepted. */
  noticeVersion: z.string(),
  /** Changes that wait for a moderator. Others see the previous values meanwhile. */
  pending: z.object({
    displayName: z.string().optional(),
    avatarKey: z.string().optional(),
    business: business.optional(),
  }),
  business: business.nullable(),
  suspendedUntil: timestamp.nullable(),
  createdAt: timestamp,
});
export type OwnAccount = z.infer<typeof ownAccount>;
