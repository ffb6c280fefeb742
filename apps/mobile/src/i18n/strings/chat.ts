import type { chatErrors } from '@kosher/types/errors/chat';
import type { ErrorPhrases, Phrases } from '../phrase';

export const chat = {} satisfies Phrases;

export const chatFailures = {} satisfies ErrorPhrases<typeof chatErrors>;
