import { z } from 'zod';
import { cookieChoice, newPasswordField, passwordField, tokenGrant } from './auth';
import { noInput, noReply, route, serverEvent } from './contract';
import { byId, id, text, timestamp } from './fields';

export const PARCEL_KINDS = ['approval', 'accountKey', 'history'] as const;
/** How many one-time key packages a device keeps on the server. */
export const PACKAGE_STOCK = 12;
export const LISTS_PER_PAGE = 200;

const key = z.base64().length(44);
const signature = z.base64().length(88);
const keyPackage = z.base64().min(1).max(6_000);
const deviceName = text(1, 60);

const signedList = z.object({ body: text(1, 2_000), signature, handover: signature.nullable() });

const parcel = z.object({
  deviceId: id,
  kind: z.enum(PARCEL_KINDS),
  body: text(1, 60_000),
  mediaId: id.nullable().default(null),
});
export type OutgoingParcel = z.input<typeof parcel>;

const deliveredParcel = parcel.pick({ kind: true, body: true }).extend({ fromDeviceId: id });
export type Parcel = z.infer<typeof deliveredParcel>;

const applicant = z.object({ id, key, name: deviceName, replyKey: z.base64().min(1).max(2_000), proof: key });

/** A new signed list, with all that the server needs for the devices that it adds. */
export const listChange = z.object({
  list: signedList,
  /** The caller, when the list adds it. */
  device: z.object({ id, name: deviceName, lastResort: keyPackage }).optional(),
  vault: z.object({ lastResort: keyPackage, sealed: z.base64().min(1).max(10_000), resetProof: key }).optional(),
  parcels: z.array(parcel).max(12).default([]),
  /** Needed to replace the recovery code. */
  password: passwordField.optional(),
});
export type ListChange = z.output<typeof listChange>;

const ownDevice = z.object({
  id,
  name: z.string(),
  signedIn: z.boolean(),
  createdAt: timestamp,
  lastSeenAt: timestamp,
});
export type OwnDevice = z.infer<typeof ownDevice>;

const keyStatus = z.object({
  sessionId: id,
  /** The device that this session is bound to. The package count and the parcels are that device's. */
  deviceId: id.nullable(),
  listVersion: z.number(),
  packagesLeft: z.number(),
  parcels: z.array(deliveredParcel),
  devices: z.array(ownDevice),
  freshStart: z.object({ readyAt: timestamp, mine: z.boolean() }).nullable(),
});
export type KeyStatus = z.infer<typeof keyStatus>;

export const keyRoutes = {
  status: route({
    method: 'GET',
    path: '/keys/status',
    summary: 'The devices of this account, and what waits for this one',
    access: 'member',
    whileSuspended: true,
    input: noInput,
    reply: keyStatus,
  }),
  lists: route({
    method: 'GET',
    path: '/keys/users/:id/lists',
    summary: 'The signed device lists of an account after a version, oldest first',
    access: 'member',
    whileSuspended: true,
    input: byId.extend({ after: z.coerce.number<number>().int().min(0).max(1e9).default(0) }),
    reply: z.object({ items: z.array(signedList) }),
  }),
  publishList: route({
    method: 'POST',
    path: '/keys/lists',
    summary: 'Publish the next signed device list',
    access: 'member',
    whileSuspended: true,
    rate: { points: 60, seconds: 3600 },
    maxBodyBytes: 300_000,
    input: listChange,
    reply: noReply,
  }),
  bind: route({
    method: 'POST',
    path: '/keys/devices/:id/session',
    summary: 'Bind this session to a listed device, with its signature',
    access: 'owner',
    whileSuspended: true,
    input: byId.extend({ signature }),
    reply: noReply,
  }),
  stock: route({
    method: 'POST',
    path: '/keys/packages',
    summary: 'Publish one-time key packages for this device',
    access: 'member',
    rate: { points: 300, seconds: 3600 },
    input: z.object({
      packages: z
        .array(z.object({ id: z.hex().length(32), published: keyPackage }))
        .min(1)
        .max(PACKAGE_STOCK),
    }),
    reply: noReply,
  }),
  claim: route({
    method: 'POST',
    path: '/keys/devices/:id/claim',
    summary: 'Take a key package of a device, to open a lane to it',
    access: 'member',
    whileSuspended: true,
    rate: { points: 1_200, seconds: 3600 },
    input: byId.extend({ lastResort: z.boolean().default(false) }),
    reply: z.object({ published: z.string() }),
  }),
  orphanKey: route({
    method: 'GET',
    path: '/keys/orphans/:id',
    summary: 'The public key of a device whose account was deleted',
    access: 'member',
    whileSuspended: true,
    input: byId,
    reply: z.object({ key }),
  }),
  sendParcel: route({
    method: 'PUT',
    path: '/keys/parcels',
    summary: 'Leave a sealed note for another device of this account',
    access: 'owner',
    rate: { points: 60, seconds: 3600 },
    input: parcel.extend({ kind: z.literal('history') }),
    reply: noReply,
  }),
  dropParcel: route({
    method: 'DELETE',
    path: '/keys/parcels/history',
    summary: 'Delete the history archive that this device has read',
    access: 'member',
    input: noInput,
    reply: noReply,
  }),
};

export const recoveryRoutes = {
  vaults: route({
    method: 'GET',
    path: '/keys/vaults',
    summary: 'The sealed vaults of this account',
    access: 'member',
    whileSuspended: true,
    rate: { points: 60, seconds: 900 },
    input: noInput,
    reply: z.object({ items: z.array(z.object({ sealed: z.string(), parcels: z.array(deliveredParcel) })) }),
  }),
  requestApproval: route({
    method: 'POST',
    path: '/keys/approvals',
    summary: 'Ask the other devices of this account to approve this one',
    access: 'member',
    rate: { points: 20, seconds: 900 },
    input: applicant.extend({ lastResort: keyPackage }),
    reply: z.object({ expiresAt: timestamp }),
  }),
  applicants: route({
    method: 'GET',
    path: '/keys/approvals',
    summary: 'The devices that wait for approval',
    access: 'member',
    rate: { points: 60, seconds: 900 },
    input: noInput,
    reply: z.object({ items: z.array(applicant) }),
  }),
  requestFreshStart: route({
    method: 'POST',
    path: '/keys/fresh-start',
    summary: 'Ask to start a new identity, without history',
    access: 'member',
    rate: { points: 10, seconds: 3600 },
    input: z.object({ password: passwordField }),
    reply: noReply,
  }),
  cancelFreshStart: route({
    method: 'DELETE',
    path: '/keys/fresh-start',
    summary: 'Cancel a request for a new identity',
    access: 'member',
    whileSuspended: true,
    input: noInput,
    reply: noReply,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password, with a proof derived from the recovery code',
    access: 'anyone',
    rate: { points: 120, seconds: 3600 },
    input: z.object({ username: text(1, 64), resetProof: key, password: newPasswordField, ...cookieChoice }),
    reply: tokenGrant,
  }),
  changePassword: route({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password, and end every other session',
    access: 'member',
    whileSuspended: true,
    input: z.object({ current: passwordField, password: newPasswordField }),
    reply: noReply,
  }),
};

/** Something in this account's key status has changed. */
export const keysChanged = serverEvent('keys:changed', z.object({}));
