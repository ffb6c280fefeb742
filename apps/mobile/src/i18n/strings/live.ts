import type { liveErrors } from '@kosher/types/errors/live';
import type { ErrorPhrases, Phrases } from '../phrase';

export const live = {} satisfies Phrases;

export const liveFailures = {} satisfies ErrorPhrases<typeof liveErrors>;
