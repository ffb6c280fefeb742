import type { Context } from '../../context';
import { inventory } from '../../db/inventory';
import { CATEGORIES } from '../../legal/categories';
import { definitionDocument } from '../../legal/definition-document';
import { hasConsent } from '../consents.service';
import { countAccounts, listModerators } from '../roles.service';
import { overdueCorrections } from './corrections.service';

/** Above this many people, a database of specially sensitive data must be notified to the Authority. */
const NOTIFIABLE_SIZE = 100_000;
const WARNING_SIZE = 90_000;

export const describeHoldings = ({ config }: Context) => ({
  controller: config.CONTROLLER_NAME ?? null,
  controllerContact: config.CONTROLLER_CONTACT ?? null,
  officerContact: config.PRIVACY_OFFICER_CONTACT ?? null,
  categories: Object.entries(CATEGORIES).map(([category, words]) => ({
    ...words,
    tables: inventory.filter((entry) => entry.category === category).map(({ name }) => name),
  })),
});

export const crashReportingFor = async (ctx: Context, userId: string) => ({
  dsn: (await hasConsent(ctx, userId, 'crashReports')) ? (ctx.config.SENTRY_DSN ?? null) : null,
});

const sizeWarning = (people: number) =>
  people < WARNING_SIZE
    ? null
    : `The database holds ${people} people. Above ${NOTIFIABLE_SIZE} the Privacy Protection Authority must be notified.`;

export async function alertOnSize(ctx: Context): Promise<void> {
  const warning = sizeWarning(await countAccounts(ctx));
  if (warning) ctx.logger.warn({ officer: ctx.config.PRIVACY_OFFICER_CONTACT }, warning);
}

export async function privacyReport(ctx: Context): Promise<string> {
  const people = await countAccounts(ctx);
  return definitionDocument(ctx.config, inventory, {
    madeAt: ctx.clock.now(),
    people,
    warning: sizeWarning(people),
    moderators: (await listModerators(ctx)).map(({ username }) => username),
    overdueRequests: (await overdueCorrections(ctx)).length,
  });
}
