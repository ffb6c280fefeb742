import type { privacyErrors } from '@kosher/types/errors/privacy';
import type { ErrorPhrases, Phrases } from '../phrase';

export const privacy = {} satisfies Phrases;

export const privacyFailures = {} satisfies ErrorPhrases<typeof privacyErrors>;
