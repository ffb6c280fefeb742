import { pipeline } from 'node:stream/promises';
import { privacyRoutes } from '@kosher/types/privacy';
import { staffRoutes } from '@kosher/types/staff';
import { confirmPassword } from '../services/auth.service';
import { listStaffVisits } from '../services/privacy/access-log.service';
import { answerCorrection, askCorrection, listCorrections } from '../services/privacy/corrections.service';
import { deleteAccount } from '../services/privacy/erasure.service';
import { exportPage, exportText } from '../services/privacy/export.service';
import { listIncidents, recordIncident, reportOf } from '../services/privacy/incidents.service';
import { crashReportingFor, describeHoldings } from '../services/privacy/overview.service';
import { enrolFactor, factorStatus, verifyFactor } from '../services/privacy/second-factor.service';
import { endpoint } from './endpoint';

const WHOLE_EXPORTS = { name: 'whole exports', points: 20, seconds: 3600 };

export const privacyEndpoints = [
  endpoint(privacyRoutes.holdings, ({ ctx }) => describeHoldings(ctx)),
  endpoint(privacyRoutes.confirmPassword, ({ ctx, actor }, { password }) =>
    confirmPassword(ctx, actor.userId, password),
  ),
  endpoint(privacyRoutes.export, async ({ ctx, actor, response }, { table, cursor }) => {
    if (table) return exportPage(ctx, actor.userId, table, cursor);
    await ctx.limiter.spend(WHOLE_EXPORTS, actor.userId);
    await pipeline(exportText(ctx, actor.userId), response.type('json'));
    return undefined as never;
  }),
  endpoint(privacyRoutes.erase, ({ ctx, actor }, { password }) => deleteAccount(ctx, actor.userId, password)),
  endpoint(privacyRoutes.staffVisits, ({ ctx, actor }, page) => listStaffVisits(ctx, actor.userId, page)),
  endpoint(privacyRoutes.corrections, ({ ctx, actor }, page) => listCorrections(ctx, actor.userId, page)),
  endpoint(privacyRoutes.askCorrection, ({ ctx, actor }, { text }) => askCorrection(ctx, actor.userId, text)),
  endpoint(privacyRoutes.incidents, ({ ctx, actor }, page) => listIncidents(ctx, actor.userId, page)),
  endpoint(privacyRoutes.crashReporting, ({ ctx, actor }) => crashReportingFor(ctx, actor.userId)),
];

export const staffEndpoints = [
  endpoint(staffRoutes.status, ({ ctx, actor }) => factorStatus(ctx, actor)),
  endpoint(staffRoutes.enrol, ({ ctx, actor }, { password }) => enrolFactor(ctx, actor, password)),
  endpoint(staffRoutes.verify, ({ ctx, actor }, { code }) => verifyFactor(ctx, actor, code)),
  endpoint(staffRoutes.corrections, ({ ctx }, page) => listCorrections(ctx, null, page)),
  endpoint(staffRoutes.answerCorrection, ({ ctx }, answer) => answerCorrection(ctx, answer)),
  endpoint(staffRoutes.incidents, ({ ctx }, page) => listIncidents(ctx, null, page)),
  endpoint(staffRoutes.recordIncident, ({ ctx }, fields) => recordIncident(ctx, fields)),
  endpoint(staffRoutes.incidentReport, ({ ctx }, { id }) => reportOf(ctx, id)),
];
