import type { callsErrors } from '@kosher/types/errors/calls';
import type { ErrorPhrases, Phrases } from '../phrase';

export const calls = {} satisfies Phrases;

export const callsFailures = {} satisfies ErrorPhrases<typeof callsErrors>;
