import type { supportErrors } from '@kosher/types/errors/support';
import type { ErrorPhrases, Phrases } from '../phrase';

export const support = {} satisfies Phrases;

export const supportFailures = {} satisfies ErrorPhrases<typeof supportErrors>;
