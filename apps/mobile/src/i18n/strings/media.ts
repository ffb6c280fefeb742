import type { mediaErrors } from '@kosher/types/errors/media';
import type { ErrorPhrases, Phrases } from '../phrase';

export const media = {} satisfies Phrases;

export const mediaFailures = {} satisfies ErrorPhrases<typeof mediaErrors>;
