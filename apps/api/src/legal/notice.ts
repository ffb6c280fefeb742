import type { LegalNotice } from '@kosher/types/consents';
import type { Config } from '../config';

/** Raise it with any change of substance: every user is then shown the notice again. */
export const NOTICE_VERSION = '1';

const section = (title: [he: string, en: string], he: string, en: string) => ({
  title: { he: title[0], en: title[1] },
  body: { he, en },
});

function controllerSection({ CONTROLLER_NAME, CONTROLLER_CONTACT, PRIVACY_OFFICER_CONTACT }: Config) {
  const describe = (unnamed: string, contact: string, officer: string) =>
    [
      CONTROLLER_NAME ?? unnamed,
      CONTROLLER_CONTACT && `${contact}: ${CONTROLLER_CONTACT}`,
      PRIVACY_OFFICER_CONTACT && `${officer}: ${PRIVACY_OFFICER_CONTACT}`,
    ]
      .filter(Boolean)
      .join('\n');
  return section(
    ['מי אחראי למידע', 'Who controls your data'],
    describe('מי שמפעיל את השרת הזה, במחשב שלו.', 'ליצירת קשר', 'הממונה על הגנת הפרטיות'),
    describe('Whoever runs this server, on their own computer.', 'Contact', 'Privacy officer'),
  );
}

const SECTIONS = [
  section(
    ['האם חובה למסור מידע', 'Whether you must give data'],
    'אין חובה חוקית למסור מידע. בלי שם משתמש, סיסמה והצהרת גיל אי אפשר לפתוח חשבון. בלי עיר אין מצב שבת. כל השאר לבחירתכם.',
    'No law obliges you to. Without a username, a password and an age declaration there is no account. Without a city there is no Sabbath mode. The rest is your choice.',
  ),
  section(
    ['לשם מה', 'What it is for'],
    'להפעלת השירות, לפיקוח על התוכן, לתמיכה ולאבטחה. איננו מוכרים מידע ואיננו שומרים מיקום מדויק. עצם החשבון עשוי ללמד על אמונה דתית, ולכן כל המידע נשמר כמידע בעל רגישות מיוחדת.',
    'To run the service, supervise content, give support and keep it secure. We sell no data and keep no precise location. An account here can suggest religious belief, so we treat all of it as specially sensitive.',
  ),
  section(
    ['מי מקבל אותו', 'Who receives it'],
    'משתמשים אחרים רואים את הפרופיל ואת מה שתפרסמו. הצ׳אטים מוצפנים מקצה לקצה: השרת יודע מי כתב למי ומתי, אך לא מה. מפקחים רואים רק מה שסונן, דווח או נשלח אליהם, וכל עיון נרשם. רשויות מקבלות מידע רק כשהחוק מחייב. אם תסכימו לדיווחי תקלות, הם יישלחו עם מזהה החשבון בלבד לשירות Sentry, שעשוי לפעול מחוץ לישראל.',
    'Other users see your profile and what you publish. Chats are end-to-end encrypted: the server knows who wrote to whom and when, but not what. Moderators see only what was flagged, reported or sent to them, and each look is logged. Authorities get data only where the law demands it. If you agree to crash reports, they go with your account id alone to Sentry, which may be outside Israel.',
  ),
  section(
    ['הזכויות שלכם', 'Your rights'],
    'במרכז הפרטיות שבהגדרות אפשר לעיין בכל המידע ולייצא אותו, לבקש תיקון (נענה תוך 30 יום), לבטל הסכמה ולמחוק את החשבון. שם מפורט גם כמה זמן כל דבר נשמר.',
    'In the privacy centre in Settings you can see and export all your data, ask for a correction (answered within 30 days), withdraw a consent and delete the account. It also says how long each thing is kept.',
  ),
];

const TERMS = [
  section(
    ['תוכן ראוי', 'Fit content'],
    'אין לפרסם או לשלוח תוכן לא צנוע, פוגעני או לא חוקי, ואין לשלוח פרסומת בתפוצה רחבה. התוכן עובר סינון, והמפקחים רשאים להסיר תוכן, להזהיר ולהשעות חשבון.',
    'Do not publish or send immodest, abusive or unlawful content, or advertise in bulk. Content is filtered, and moderators may remove it, warn you or suspend the account.',
  ),
  section(
    ['קופונים', 'Coupons'],
    'העסקה והתשלום נעשים בין הצדדים, מחוץ לאפליקציה. איננו גובים עמלה ואיננו צד לעסקה.',
    'The deal and the payment are between the parties, outside the app. We take no fee and are no party to it.',
  ),
  section(
    ['קוד השחזור ומצבי חירום', 'Your recovery code, and emergencies'],
    'שמרו את קוד השחזור: בלעדיו איננו יכולים לאפס סיסמה או להחזיר צ׳אטים. בסכנת חיים חייגו 101, 100 או 102; האפליקציה אינה שירות חירום.',
    'Keep your recovery code: without it we cannot reset a password or bring chats back. Where life is in danger call 101, 100 or 102; this app is no emergency service.',
  ),
];

export const noticeFor = (config: Config): LegalNotice => ({
  version: NOTICE_VERSION,
  sections: [controllerSection(config), ...SECTIONS],
  terms: TERMS,
});
