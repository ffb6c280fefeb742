import type { postsErrors } from '@kosher/types/errors/posts';
import type { ErrorPhrases, Phrases } from '../phrase';

export const posts = {} satisfies Phrases;

export const postsFailures = {} satisfies ErrorPhrases<typeof postsErrors>;
