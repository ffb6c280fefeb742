import { foldUsername } from '@kosher/rules/text';
import { CodedError } from '@kosher/types/errors';
import type { IncidentFields } from '@kosher/types/staff';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { newestFirst, type PageRequest } from '../../db/paging';
import { incidents, incidentSubjects } from '../../db/schema/privacy';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { authorityReport } from '../../legal/incident-report';
import { notify } from '../notifications.service';

export const recordIncident = (ctx: Context, { affected, ...fields }: IncidentFields) =>
  transact(ctx, async (tx) => {
    const named = affected === 'everyone' ? null : affected;
    const who = and(isNull(users.deletedAt), named ? inArray(users.authSubject, named.map(foldUsername)) : undefined);
    const people = await tx.db.select({ id: users.id, subject: users.authSubject }).from(users).where(who);
    const unknown = named?.filter((name) => !people.some(({ subject }) => subject === foldUsername(name))).join(', ');
    if (unknown) throw new CodedError('UNKNOWN_USERNAMES', { unknown }, `These usernames do not exist: ${unknown}.`);

    const incident = { ...fields, id: newId(), affectedCount: people.length, createdAt: tx.clock.now() };
    await tx.db.insert(incidents).values(incident);
    const subjects = tx.db
      .select({ userId: users.id, incidentId: sql<string>`${incident.id}::uuid`.as('incident_id') })
      .from(users)
      .where(who);
    await tx.db.insert(incidentSubjects).select(subjects);
    const ids = people.map(({ id }) => id);
    if (incident.severe) await notify(tx, ids, { kind: 'privacy', targetType: 'incident', targetId: incident.id });
    return incident;
  });

/** The severe incidents that touched one account, or for staff the whole register. */
export async function listIncidents(ctx: Context, userId: string | null, request: PageRequest) {
  const page = newestFirst(incidents, request);
  const touching = (id: string) =>
    ctx.db.select({ id: incidentSubjects.incidentId }).from(incidentSubjects).where(eq(incidentSubjects.userId, id));
  const which = userId ? and(eq(incidents.severe, true), inArray(incidents.id, touching(userId))) : undefined;
  return page.cut(
    await ctx.db
      .select()
      .from(incidents)
      .where(and(which, page.after))
      .orderBy(...page.order)
      .limit(page.take),
  );
}

export async function reportOf(ctx: Context, id: string) {
  const [incident] = await ctx.db.select().from(incidents).where(eq(incidents.id, id));
  if (!incident) throw new CodedError('NOT_FOUND');
  return { report: authorityReport(ctx.config, incident) };
}

export const peopleAffectedBy = (ctx: Context, incidentId: string) =>
  ctx.db
    .select({ id: users.id, username: users.username, displayName: users.displayName })
    .from(incidentSubjects)
    .innerJoin(users, eq(users.id, incidentSubjects.userId))
    .where(eq(incidentSubjects.incidentId, incidentId));
