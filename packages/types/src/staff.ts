import { z } from 'zod';
import { passwordField } from './auth';
import { noInput, noReply, route } from './contract';
import { because, byId, pageOf, paging, text } from './fields';
import { correctionRequest, incidentNotice } from './privacy';
import { person } from './users';

export const incidentFields = z.object({
  title: text(3, 200),
  description: text(10, 5_000),
  severe: z.boolean(),
  affected: z.literal('everyone').or(z.array(text(1, 64)).max(1_000)),
});
export type IncidentFields = z.output<typeof incidentFields>;

export const incident = incidentNotice.extend({ severe: z.boolean(), affectedCount: z.number() });

// An on-call moderator must be able to answer an emergency during the Sabbath.
const beforeTheFactor = { access: 'member', duringRest: true } as const;

export const staffRoutes = {
  status: route({
    method: 'GET',
    path: '/staff/second-factor',
    summary: 'Whether this moderator has a second factor',
    ...beforeTheFactor,
    input: noInput,
    reply: z.object({ enrolled: z.boolean() }),
  }),
  enrol: route({
    method: 'POST',
    path: '/staff/second-factor',
    summary: 'Make a TOTP secret, which the first right code confirms',
    ...beforeTheFactor,
    input: z.object({ password: passwordField }),
    reply: z.object({ uri: z.string(), secret: z.string() }),
  }),
  verify: route({
    method: 'POST',
    path: '/staff/session',
    summary: 'Open the staff routes to this session, until it has been idle for 15 minutes',
    ...beforeTheFactor,
    input: z.object({ code: text(1, 20).transform((typed) => typed.replace(/\D/g, '')) }),
    reply: noReply,
  }),
  corrections: route({
    method: 'GET',
    path: '/privacy/corrections',
    summary: 'Open correction requests',
    access: 'staff',
    input: z.object(paging),
    reply: pageOf(correctionRequest.extend({ from: person })),
  }),
  answerCorrection: route({
    method: 'POST',
    path: '/privacy/corrections/:id/answer',
    summary: 'Close a correction request, with what was done or why not',
    access: 'staff',
    input: byId.extend({ state: z.enum(['corrected', 'refused'], because('REQUIRED')), answer: text(2, 2_000) }),
    reply: z.object({ userId: z.string() }),
  }),
  incidents: route({
    method: 'GET',
    path: '/privacy/incidents',
    summary: 'The register of security incidents',
    access: 'staff',
    input: z.object(paging),
    reply: pageOf(incident),
  }),
  recordIncident: route({
    method: 'POST',
    path: '/privacy/incidents',
    summary: 'Register an incident. A severe one tells the people affected',
    access: 'staff',
    rate: { points: 20, seconds: 3600 },
    status: 201,
    input: incidentFields,
    reply: incident,
  }),
  incidentReport: route({
    method: 'GET',
    path: '/privacy/incidents/:id/report',
    summary: 'The report for the Privacy Protection Authority',
    access: 'staff',
    input: byId,
    reply: z.object({ report: z.string() }),
  }),
};
