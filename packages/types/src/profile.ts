import { findCity } from '@kosher/rules/cities';
import { z } from 'zod';
import { linkField, phoneField } from './contact-fields';
import { noInput, route, serverEvent } from './contract';
import { because, text } from './fields';
import { ACCOUNT_TYPES, ownAccount } from './users';

export const businessFields = z.object({
  businessName: text(2, 60),
  category: text(2, 40),
  phone: phoneField,
  website: linkField,
});

export const profileFields = z.object({
  displayName: text(2, 40),
  avatarKey: text(1, 100).nullable(),
  cityId: z
    .string()
    .refine((cityId) => findCity(cityId) !== undefined, because('UNKNOWN_CITY'))
    .nullable(),
  type: z.enum(ACCOUNT_TYPES),
  isPrivate: z.boolean(),
  sabbathObserving: z.boolean(),
  rabbeinuTam: z.boolean(),
  discoverable: z.boolean(),
  friendsOnly: z.boolean(),
  business: businessFields.nullable(),
});

export const profileRoutes = {
  read: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'member',
    duringRest: true,
    whileSuspended: true,
    input: noInput,
    reply: ownAccount,
  }),
  update: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile and its settings',
    access: 'member',
    input: profileFields.partial(),
    reply: ownAccount,
  }),
};
export type ProfileChange = z.output<typeof profileRoutes.update.input>;

/** Tells the account's own devices to read `/me` again. */
export const profileChanged = serverEvent('profile:changed', noInput);
