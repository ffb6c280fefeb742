export const couponsErrors = {
  BAD_PRICE: [400, 'A price is in shekels, with up to 7 digits and 2 decimals.'],
  DISCOUNT_NOT_LOWER: [400, 'The discounted price must be lower than the original.'],
  LINK_OR_PHONE_REQUIRED: [400, 'At least one of link or phone is required.'],
  BAD_DATE: [400, 'A date is written YYYY-MM-DD.'],
  EXPIRY_PAST: [400, 'Expiry must be today or later.'],
  BUSINESS_ONLY: [403, 'Only business accounts can create coupons.'],
  COUPON_NOT_RUNNING: [409, 'Only a published coupon can be paused or resumed.'],
  COUPON_REMOVED: [409, 'A moderator removed this coupon, so it cannot be edited.'],
} as const;
