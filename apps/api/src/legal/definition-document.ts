import { toSnakeCase } from 'drizzle-orm/casing';
import type { Config } from '../config';
import { storedFiles } from '../db/inventory/files';
import { isExported, type Holding } from '../db/inventory/holding';
import { CATEGORIES } from './categories';

interface Standing {
  madeAt: Date;
  people: number;
  warning: string | null;
  moderators: string[];
  overdueRequests: number;
}

function retentionOf({ expires, until, ownedBy }: Holding): string {
  const rules = [expires && `${expires.days} days after \`${toSnakeCase(expires.after.name)}\``, until].filter(Boolean);
  return rules.join('; ') || (ownedBy ? 'until the account is deleted' : 'until staff remove it');
}

function describe(entry: Holding): string[] {
  const erasure = entry.outlives ? `kept: ${entry.outlives}` : 'deleted';
  return [
    `### ${entry.name}`,
    '',
    `- Purpose: ${entry.purpose}`,
    `- Retention: ${retentionOf(entry)}`,
    `- On erasure: ${entry.ownedBy || entry.outlives ? erasure : 'no row belongs to a person'}`,
    '',
    '| Column | Sensitivity | In the export |',
    '| --- | --- | --- |',
    ...entry.columns.map(
      (column) =>
        `| ${toSnakeCase(column.column.name)} | ${column.sensitivity} | ${entry.ownedBy && isExported(column) ? 'yes' : 'no'} |`,
    ),
    '',
  ];
}

/** The database definition document of regulation 2, in Markdown. */
export const definitionDocument = (config: Config, inventory: Holding[], standing: Standing): string =>
  [
    '# Database definition document (מסמך הגדרות המאגר)',
    '',
    ...(standing.warning ? [`**${standing.warning}**`, ''] : []),
    `- Made: ${standing.madeAt.toISOString()}`,
    `- Controller: ${config.CONTROLLER_NAME ?? 'not set'}, ${config.CONTROLLER_CONTACT ?? 'no contact set'}`,
    `- Privacy officer: ${config.PRIVACY_OFFICER_CONTACT ?? 'not set'}`,
    `- People: ${standing.people}`,
    `- Staff with access: ${standing.moderators.join(', ') || 'none'}`,
    `- Correction requests past their deadline: ${standing.overdueRequests}`,
    '- Security level: high. An account suggests religious belief, so all data is treated as specially sensitive.',
    `- Vendors and transfer abroad: ${config.SENTRY_DSN ? `crash reports go to ${new URL(config.SENTRY_DSN).host}, with consent` : 'none'}`,
    '- Main risks: a stolen server or backup, misuse by staff, a stolen device. Answers: end-to-end and backup encryption, a second factor and the access log, device revocation.',
    '',
    ...Object.entries(CATEGORIES).flatMap(([category, { title, purpose }]) => [
      `## ${title.en}`,
      '',
      purpose.en,
      '',
      ...inventory.filter((entry) => entry.category === category).flatMap(describe),
    ]),
    '## Stored files',
    '',
    '| Scope | Kinds | Purpose | Sensitivity | Retention | In the export | On erasure |',
    '| --- | --- | --- | --- | --- | --- | --- |',
    ...Object.entries(storedFiles).map(
      ([scope, terms]) => `| ${[scope, ...Object.values(terms).map(String)].join(' | ')} |`,
    ),
  ].join('\n');
