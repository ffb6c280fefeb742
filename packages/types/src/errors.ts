import { z } from 'zod';
import { accountsErrors } from './errors/accounts';
import { callsErrors } from './errors/calls';
import { chatErrors } from './errors/chat';
import { couponsErrors } from './errors/coupons';
import { generalErrors } from './errors/general';
import { keysErrors } from './errors/keys';
import { lessonsErrors } from './errors/lessons';
import { liveErrors } from './errors/live';
import { mediaErrors } from './errors/media';
import { moderationErrors } from './errors/moderation';
import { postsErrors } from './errors/posts';
import { privacyErrors } from './errors/privacy';
import { sabbathErrors } from './errors/sabbath';
import { supportErrors } from './errors/support';

const catalogue = {
  ...generalErrors,
  ...accountsErrors,
  ...keysErrors,
  ...chatErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...postsErrors,
  ...couponsErrors,
  ...liveErrors,
  ...sabbathErrors,
  ...callsErrors,
  ...supportErrors,
  ...privacyErrors,
  ...lessonsErrors,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof catalogue;

export const isErrorCode = (value: string): value is ErrorCode => Object.hasOwn(catalogue, value);

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export type Acknowledgement = { reply?: unknown } | { error: ErrorBody };

/** The one error of server and client. The app translates `code`, and fills its text from `details`. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
    message: string = catalogue[code][1],
  ) {
    super(message);
  }

  get status(): number {
    return catalogue[this.code][0];
  }

  /** The same request may succeed later. */
  get temporary(): boolean {
    return this.status >= 500 || this.code === 'RATE_LIMITED' || this.code === 'RESTING';
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }

  /** A newer server may send a code that this client lacks. */
  static fromBody({ code, message, details }: ErrorBody): CodedError {
    return new CodedError(isErrorCode(code) ? code : 'INVALID_INPUT', details, message);
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is CodedError =>
  error instanceof CodedError && codes.includes(error.code);

/** Parses input, or throws an error that names each bad field and its cause. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 20).map(({ path, message }) => [path.join('.'), message] as const);
  const causes = issues.map(([field, cause]) => `${field}: ${isErrorCode(cause) ? catalogue[cause][1] : cause}`);
  throw new CodedError('INVALID_INPUT', { fields: Object.fromEntries(issues) }, causes.join(' '));
}
