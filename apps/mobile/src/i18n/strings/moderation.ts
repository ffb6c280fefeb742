import type { moderationErrors } from '@kosher/types/errors/moderation';
import type { ErrorPhrases, Phrases } from '../phrase';

export const moderation = {} satisfies Phrases;

export const moderationFailures = {} satisfies ErrorPhrases<typeof moderationErrors>;
