const CURRENCY = /₪|ש["'״]*ח|שקלים|שקל|nis|ils|[\s\p{Cf}]/giu;
const WITH_THOUSANDS = /^\d{1,3}(?:,\d{3})+(?:\.\d{1,2})?$/;
const PLAIN = /^\d{1,7}(?:[.,]\d{1,2})?$/;

/** Shekels, to the agora, from what a person typed: `1,200.50 ₪` or `12,90 ש"ח`. Anything else gives null. */
export function readPrice(typed: string): number | null {
  const bare = typed.replace(CURRENCY, '');
  const digits = WITH_THOUSANDS.test(bare) ? bare.replaceAll(',', '') : bare;
  return PLAIN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Rounded down, so that a discount is never overstated. */
export function discountPercent(original: number, discounted: number): number {
  const [before, after] = [Math.round(original * 100), Math.round(discounted * 100)];
  return Math.floor(((before - after) * 100) / before);
}
