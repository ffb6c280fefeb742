import { z } from 'zod';
import { passwordField } from './auth';
import { bilingual } from './consents';
import { noInput, noReply, route } from './contract';
import { id, pageOf, paging, text, timestamp } from './fields';

const ownRight = { access: 'member', whileSuspended: true } as const;
const withPassword = z.object({ password: passwordField });

export const correctionRequest = z.object({
  id,
  text: z.string(),
  state: z.enum(['open', 'corrected', 'refused']),
  answer: z.string().nullable(),
  dueAt: timestamp,
  createdAt: timestamp,
});
export type CorrectionRequest = z.infer<typeof correctionRequest>;

export const incidentNotice = z.object({ id, title: z.string(), description: z.string(), createdAt: timestamp });

export const ACCESS_PURPOSES = ['moderation', 'support', 'privacy', 'library'] as const;
export type AccessPurpose = (typeof ACCESS_PURPOSES)[number];

/** Rows as the database holds them, by table. */
export const dataExport = z.object({
  version: z.literal(1),
  userId: id,
  exportedAt: timestamp,
  tables: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});

export const privacyRoutes = {
  holdings: route({
    method: 'GET',
    path: '/legal/holdings',
    summary: 'What the server holds, why and for how long, and who answers for it',
    access: 'anyone',
    input: noInput,
    reply: z.object({
      controller: z.string().nullable(),
      controllerContact: z.string().nullable(),
      officerContact: z.string().nullable(),
      categories: z.array(
        z.object({ title: bilingual, purpose: bilingual, kept: bilingual, tables: z.array(z.string()) }),
      ),
    }),
  }),
  confirmPassword: route({
    method: 'POST',
    path: '/me/password-check',
    summary: 'Check the password again, before the app builds an export',
    ...ownRight,
    input: withPassword,
    reply: noReply,
  }),
  export: route({
    method: 'GET',
    path: '/me/export',
    summary: 'All that the server holds on this account, or one page of one table',
    ...ownRight,
    rate: { points: 3_000, seconds: 3600 },
    input: z.object({ table: text(1, 63).optional(), cursor: text(1, 1_000).optional() }),
    reply: dataExport.extend({ nextCursor: z.string().nullish() }),
  }),
  erase: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    ...ownRight,
    input: withPassword,
    reply: noReply,
  }),
  staffVisits: route({
    method: 'GET',
    path: '/me/staff-visits',
    summary: "Which staff looked at this account's data, and why",
    ...ownRight,
    input: z.object(paging),
    reply: pageOf(
      z.object({ id, staffName: z.string().nullable(), purpose: z.enum(ACCESS_PURPOSES), createdAt: timestamp }),
    ),
  }),
  corrections: route({
    method: 'GET',
    path: '/me/corrections',
    summary: "This account's correction requests",
    ...ownRight,
    input: z.object(paging),
    reply: pageOf(correctionRequest),
  }),
  askCorrection: route({
    method: 'POST',
    path: '/me/corrections',
    summary: 'Ask for data to be corrected',
    ...ownRight,
    rate: { points: 10, seconds: 86_400 },
    status: 201,
    input: z.object({ text: text(5, 2_000) }),
    reply: correctionRequest,
  }),
  incidents: route({
    method: 'GET',
    path: '/me/incidents',
    summary: 'Severe security incidents that touched this account',
    ...ownRight,
    input: z.object(paging),
    reply: pageOf(incidentNotice),
  }),
  crashReporting: route({
    method: 'GET',
    path: '/me/crash-reporting',
    summary: 'Where crash reports go: nowhere, without a DSN and consent',
    ...ownRight,
    input: noInput,
    reply: z.object({ dsn: z.string().nullable() }),
  }),
};
