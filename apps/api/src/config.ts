import { resolve } from 'node:path';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);
const optionalText = z.string().optional();
const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[?::1]?)$/;
const OPERATOR_DETAILS = ['CONTROLLER_NAME', 'CONTROLLER_CONTACT', 'PRIVACY_OFFICER_CONTACT'] as const;

const settings = z.object({
  PORT: port.default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  PUBLIC_URL: webAddress.optional(),
  /** How many proxies stand in front, each adding to X-Forwarded-For. */
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  /** Shared by API processes that do not share DATA_DIR. */
  SERVER_SECRET: z.string().min(32).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  STORAGE_QUOTA_MB: z.coerce.number().positive().default(10_000),
  METRICS_PORT: port.optional(),

  DATABASE_URL: optionalText,
  REDIS_URL: optionalText,
  S3_URL: webAddress.optional(),
  MEDIAMTX_URL: webAddress.optional(),
  LIVE_UDP_PORT: port.optional(),
  LIVE_PUBLIC_ADDRESS: optionalText,
  TURN_URL: optionalText,
  TURN_SECRET: optionalText,
  SENTRY_DSN: webAddress.optional(),

  CONTROLLER_NAME: optionalText,
  CONTROLLER_CONTACT: optionalText,
  PRIVACY_OFFICER_CONTACT: optionalText,
});

export type Config = z.output<typeof settings>;

function problemsWith(config: Config): string[] {
  const problems: string[] = [];
  const hosts = [config.HOST, ...(config.PUBLIC_URL ? [new URL(config.PUBLIC_URL).hostname] : [])];
  if (!hosts.every((host) => LOOPBACK.test(host))) {
    if (!config.PUBLIC_URL?.startsWith('https://')) problems.push('A public address needs an https:// PUBLIC_URL.');
    const missing = OPERATOR_DETAILS.filter((name) => !config[name]);
    if (missing.length > 0) problems.push(`A public address needs ${missing.join(', ')}, for the privacy notice.`);
  }
  if (config.TURN_URL && !config.TURN_SECRET) problems.push('TURN_URL needs TURN_SECRET.');
  return problems;
}

/** A mistake of the operator's. It is printed without a stack. */
export class OperatorError extends Error {}

export function readConfig(environment: Record<string, string | undefined> = process.env): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new OperatorError(z.prettifyError(parsed.error));
  const problems = problemsWith(parsed.data);
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
  return parsed.data;
}
