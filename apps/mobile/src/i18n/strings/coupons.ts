import type { couponsErrors } from '@kosher/types/errors/coupons';
import type { ErrorPhrases, Phrases } from '../phrase';

export const coupons = {
  search: ['חיפוש קופונים', 'Search coupons'],
  all: ['הכול', 'All'],
  category: ['קטגוריה', 'Category'],
  category_product: ['מוצרים', 'Products'],
  category_foodBasket: ['סל מזון', 'Food basket'],
  category_donation: ['תרומה', 'Donation'],
  empty: ['עדיין אין קופונים', 'No coupons yet'],
  emptyBody: [
    'מבצעים, סלי מזון ותרומות של עסקים יופיעו כאן.',
    'Offers, food baskets and donations from businesses appear here.',
  ],
  noMatch: ['לא נמצאו קופונים', 'No coupons found'],
  noMatchBody: ['נסו מילה אחרת או קטגוריה אחרת.', 'Try another word or category.'],
  coupon: ['קופון', 'Coupon'],
  discount: ['{{percent}}% הנחה', '{{percent}}% off'],
  insteadOf: ['במקום {{price}}', 'instead of {{price}}'],
  validUntil: ['בתוקף עד {{date}}', 'Valid until {{date}}'],
  call: ['חיוג', 'Call'],
  website: ['לאתר', 'Website'],
  message: ['הודעה לעסק', 'Message business'],
  cannotOpen: [
    'המכשיר הזה לא הצליח לפתוח. אפשר להעתיק את הפרטים שכאן, או לשלוח הודעה לעסק.',
    'This device could not open it. Copy the details here, or message the business.',
  ],
  noPayment: [
    'האפליקציה אינה גובה תשלום או עמלה. העסקה והתשלום נעשים ישירות מול העסק, מחוץ לאפליקציה.',
    'The app takes no payment and no fee. The deal and the payment are between you and the business, outside the app.',
  ],

  mine: ['הקופונים שלי', 'My coupons'],
  create: ['קופון חדש', 'Create coupon'],
  noneOfMine: ['עוד לא יצרתם קופון', 'You have no coupons yet'],
  noneOfMineBody: ['הפרסום בחינם, בלי דמי תיווך.', 'Publishing is free, with no brokerage fee.'],
  state_draft: ['טיוטה', 'draft'],
  state_pending: ['ממתין לאישור', 'pending'],
  state_active: ['פעיל', 'active'],
  state_paused: ['מושהה', 'paused'],
  state_expired: ['פג תוקף', 'expired'],
  state_removed: ['הוסר', 'removed'],
  pause: ['השהיה', 'Pause'],
  resume: ['הפעלה', 'Resume'],
  deleteTitle: ['למחוק את הקופון?', 'Delete this coupon?'],

  edit: ['עריכת קופון', 'Edit coupon'],
  title: ['כותרת', 'Title'],
  description: ['תיאור', 'Description'],
  priceOriginal: ['מחיר מקורי (₪)', 'Original price (₪)'],
  priceDiscounted: ['מחיר אחרי הנחה (₪)', 'Discounted price (₪)'],
  expiry: ['תאריך תפוגה', 'Expiry date'],
  link: ['קישור לאתר', 'Link'],
  phone: ['טלפון', 'Phone'],
  contactHint: ['צריך קישור או טלפון, או את שניהם.', 'Give a link, a phone, or both.'],
  publish: ['פרסום', 'Publish'],
  saveDraft: ['שמירה כטיוטה', 'Save as draft'],
  fixErrors: ['הקופון לא נשמר. תקנו את השדות המסומנים.', 'The coupon was not saved. Fix the marked fields.'],
} satisfies Phrases;

export const couponsFailures = {
  BAD_PRICE: ['כתבו מחיר בשקלים, למשל 49.90.', 'Write a price in shekels, such as 49.90.'],
  DISCOUNT_NOT_LOWER: [
    'המחיר אחרי ההנחה חייב להיות נמוך מהמחיר המקורי.',
    'The discounted price must be lower than the original.',
  ],
  LINK_OR_PHONE_REQUIRED: ['יש למלא קישור או טלפון.', 'At least one of link or phone is required.'],
  BAD_DATE: ['בחרו תאריך.', 'Choose a date.'],
  EXPIRY_PAST: ['תאריך התפוגה חייב להיות היום או אחריו.', 'Expiry must be today or later.'],
  BUSINESS_ONLY: ['רק חשבון עסקי יכול לפרסם קופונים.', 'Only business accounts can create coupons.'],
  COUPON_NOT_RUNNING: ['אפשר להשהות או להפעיל רק קופון שפורסם.', 'Only a published coupon can be paused or resumed.'],
  COUPON_REMOVED: [
    'מפקח הסיר את הקופון, ואי אפשר לערוך אותו.',
    'A moderator removed this coupon, so it cannot be edited.',
  ],
} satisfies ErrorPhrases<typeof couponsErrors>;
