import { reportForDuty } from '@kosher/types/support';
import { supportEndpoints } from '../routes/support';
import { attendDuty, sweepDuty } from '../services/support/on-call.service';
import { onEvent } from '../socket/handler';
import type { Area } from './area';

export const supportArea: Area = {
  endpoints: supportEndpoints,
  events: [onEvent(reportForDuty, ({ ctx, actor, connection }) => attendDuty(ctx, actor.userId, connection))],
  sweeps: [{ name: 'support-duty', everyMs: 2_000, run: sweepDuty }],
};
