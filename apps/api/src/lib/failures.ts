import { CodedError } from '@kosher/types/errors';
import type { Logger } from 'pino';

// Socket errors, then PostgreSQL's classes for a lost connection, a deadlock, lack of resources and shutdown.
const ENGINE_DOWN = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOSPC|(08|40|53|57)\w{3})$/;
const UNIQUE_VIOLATION = '23505';
const MISSING_REFERENCE = '23503';

function recognise(error: unknown): CodedError | null {
  if (error instanceof CodedError) return error;
  if (!(error instanceof Error)) return null;
  // Express and its body parser mark the client's own mistakes with a status.
  if ('status' in error && error.status === 413)
    return new CodedError('TOO_LARGE', 'limit' in error ? { limit: error.limit } : undefined);
  if ('status' in error && error.status === 404) return new CodedError('NOT_FOUND');
  if ('status' in error && Number(error.status) < 500) return new CodedError('INVALID_INPUT', undefined, error.message);

  const code = 'code' in error ? String(error.code) : '';
  if (code === UNIQUE_VIOLATION) return new CodedError('CONFLICT');
  if (code === MISSING_REFERENCE) return new CodedError('NOT_FOUND');
  if (ENGINE_DOWN.test(code) || error.message.startsWith('Connection terminated')) return new CodedError('UNAVAILABLE');
  return recognise(error.cause);
}

/** The one mapper from whatever was thrown to what the caller is told. */
export function toRefusal(logger: Logger, during: string, error: unknown): CodedError {
  const refusal = recognise(error) ?? new CodedError('INTERNAL');
  if (refusal.status >= 500) logger.error({ err: error, during }, refusal.message);
  return refusal;
}
