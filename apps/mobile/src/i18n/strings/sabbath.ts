import type { sabbathErrors } from '@kosher/types/errors/sabbath';
import type { ErrorPhrases, Phrases } from '../phrase';

export const sabbath = {} satisfies Phrases;

export const sabbathFailures = {} satisfies ErrorPhrases<typeof sabbathErrors>;
