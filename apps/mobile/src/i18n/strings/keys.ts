import type { keysErrors } from '@kosher/types/errors/keys';
import type { ErrorPhrases, Phrases } from '../phrase';

export const keys = {} satisfies Phrases;

export const keysFailures = {} satisfies ErrorPhrases<typeof keysErrors>;
