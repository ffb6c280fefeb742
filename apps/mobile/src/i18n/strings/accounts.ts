import type { accountsErrors } from '@kosher/types/errors/accounts';
import type { ErrorPhrases, Phrases } from '../phrase';

export const accounts = {
  signOut: ['יציאה מהחשבון', 'Sign out'],
  signOutTitle: ['לצאת מהחשבון?', 'Sign out?'],
  signOutBody: ['נתוני החשבון יימחקו מהמכשיר הזה.', 'This account’s data will be removed from this device.'],
} satisfies Phrases;

export const accountsFailures = {
  BAD_USERNAME: [
    'שם משתמש מכיל 3 עד 32 אותיות בעברית או באנגלית, ספרות, נקודות או מקפים.',
    'A username has 3 to 32 Hebrew or English letters, digits, dots, hyphens or underscores.',
  ],
  PASSWORD_TOO_SHORT: ['הסיסמה צריכה להכיל 8 תווים לפחות.', 'A password has at least 8 characters.'],
  AGE_NOT_DECLARED: [
    'יש להצהיר שמלאו לכם 18, או שהורה או אפוטרופוס מסכים.',
    'Declare that you are 18 or over, or that a guardian agrees.',
  ],
  NOTICE_OUTDATED: ['יש לקרוא ולאשר את הודעת הפרטיות העדכנית.', 'Read and accept the current privacy notice.'],
  UNKNOWN_CITY: ['בחרו עיר מהרשימה.', 'Choose a city from the list.'],
  CITY_REQUIRED: ['כדי להפעיל מצב שבת יש לבחור עיר.', 'Sabbath mode needs a city.'],
  CONSENT_REQUIRED: ['לשם כך נדרשת הסכמה נפרדת.', 'This needs its own consent first.'],
  BUSINESS_DETAILS_REQUIRED: [
    'לחשבון עסקי נדרשים שם העסק ותחום.',
    'A business account needs a business name and category.',
  ],
  NOT_YOURSELF: ['אי אפשר לעשות זאת לחשבון שלכם.', 'This cannot be done to your own account.'],
  WRONG_CREDENTIALS: ['שם המשתמש או הסיסמה שגויים.', 'The username or password is wrong.'],
  WRONG_PASSWORD: ['הסיסמה שגויה.', 'The password is wrong.'],
  USERNAME_TAKEN: ['שם המשתמש הזה תפוס.', 'That username is taken.'],
} satisfies ErrorPhrases<typeof accountsErrors>;
