import type { couponsErrors } from '@kosher/types/errors/coupons';
import type { ErrorPhrases, Phrases } from '../phrase';

export const coupons = {} satisfies Phrases;

export const couponsFailures = {} satisfies ErrorPhrases<typeof couponsErrors>;
