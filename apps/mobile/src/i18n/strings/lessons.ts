import type { lessonsErrors } from '@kosher/types/errors/lessons';
import type { ErrorPhrases, Phrases } from '../phrase';

export const lessons = {} satisfies Phrases;

export const lessonsFailures = {} satisfies ErrorPhrases<typeof lessonsErrors>;
