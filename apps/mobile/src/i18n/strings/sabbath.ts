import type { sabbathErrors } from '@kosher/types/errors/sabbath';
import type { ErrorPhrases, Phrases } from '../phrase';

export const sabbath = {
  lockTitle: ['שבת – נתראה אחרי ההבדלה', 'Shabbat – see you after Havdalah'],
  lockUntil: ['האפליקציה תיפתח מעצמה ב{{when}}.', 'The app opens by itself on {{when}}.'],
  lockBody: ['כל ההודעות ימתינו לכם.', 'Your messages will be waiting.'],
  warning: [
    'השבת או החג נכנסים בתוך {{count}} דקות. אז יסתיימו השיחה או השידור.',
    'The Sabbath or festival begins within {{count}} minutes. This will end then.',
  ],
  warning_one: [
    'השבת או החג נכנסים בתוך דקה. אז יסתיימו השיחה או השידור.',
    'The Sabbath or festival begins within a minute. This will end then.',
  ],
  nextWindow: ['השבת או החג הקרובים', 'Next Sabbath or festival'],
  begins: ['כניסה', 'Begins'],
  ends: ['יציאה', 'Ends'],
  notALuach: [
    'אלה זמני נעילת האפליקציה, לפי שעון ישראל. להלכה יש לנהוג לפי הלוח המקומי.',
    'These are the times at which the app locks, in Israel time. For halacha, follow your local calendar.',
  ],
} satisfies Phrases;

export const sabbathFailures = {} satisfies ErrorPhrases<typeof sabbathErrors>;
