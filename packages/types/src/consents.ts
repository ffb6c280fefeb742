import { z } from 'zod';
import { noInput, noReply, route } from './contract';
import { pageOf, text, timestamp } from './fields';

/** Each is off until given, and can be withdrawn. */
export const OPTIONAL_CONSENTS = ['sabbath', 'crashReports', 'promotions'] as const;
export const CONSENT_KINDS = ['notice', 'age', ...OPTIONAL_CONSENTS] as const;
export type ConsentKind = (typeof CONSENT_KINDS)[number];

export const bilingual = z.object({ he: z.string(), en: z.string() });
const legalText = z.array(z.object({ title: bilingual, body: bilingual }));

export const legalNotice = z.object({ version: z.string(), sections: legalText, terms: legalText });
export type LegalNotice = z.infer<typeof legalNotice>;

export const consentRoutes = {
  notice: route({
    method: 'GET',
    path: '/legal/notice',
    summary: 'The current privacy notice and terms',
    access: 'anyone',
    input: noInput,
    reply: legalNotice,
  }),
  acceptNotice: route({
    method: 'POST',
    path: '/me/notice',
    summary: 'Accept the current privacy notice',
    access: 'member',
    whileSuspended: true,
    input: z.object({ noticeVersion: text(1, 40) }),
    reply: noReply,
  }),
  history: route({
    method: 'GET',
    path: '/me/consents',
    summary: 'Every consent given or withdrawn, newest first',
    access: 'member',
    whileSuspended: true,
    input: noInput,
    reply: pageOf(
      z.object({ kind: z.enum(CONSENT_KINDS), granted: z.boolean(), version: z.string(), createdAt: timestamp }),
    ),
  }),
  set: route({
    method: 'PUT',
    path: '/me/consents/:kind',
    summary: 'Give or withdraw a consent',
    access: 'member',
    whileSuspended: true,
    input: z.object({ kind: z.enum(OPTIONAL_CONSENTS), granted: z.boolean() }),
    reply: noReply,
  }),
};
