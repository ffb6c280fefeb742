/** What a log may hold of an error. Messages are left out: those of the database and of parsers quote user data. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: error.stack?.replace(error.message, '').split('\n').slice(1),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
