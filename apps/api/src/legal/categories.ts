type Pair = [he: string, en: string];

const both = ([he, en]: Pair) => ({ he, en });
const category = (title: Pair, purpose: Pair, kept: Pair) => ({
  title: both(title),
  purpose: both(purpose),
  kept: both(kept),
});

const WITH_ACCOUNT: Pair = ['עד מחיקת החשבון.', 'Until you delete the account.'];
const UNTIL_DELETED: Pair = ['עד שתמחקו אותם או את החשבון.', 'Until you delete them or the account.'];

/** The data inventory as users read it. Every table belongs to one of these. */
export const CATEGORIES = {
  account: category(
    ['החשבון והפרופיל', 'Account and profile'],
    [
      'שם, עיר, הגדרות ושמירת שבת: כדי להפעיל את החשבון.',
      'Name, city, settings and Sabbath observance: to run your account.',
    ],
    WITH_ACCOUNT,
  ),
  people: category(
    ['חברים, חסימות והתראות', 'Friends, blocks and notifications'],
    ['כדי לקבוע מי רואה אתכם ומי פונה אליכם.', 'To decide who sees and reaches you.'],
    ['עד מחיקת החשבון. התראות: 90 יום.', 'Until you delete the account. Notifications: 90 days.'],
  ),
  chats: category(
    ['צ׳אטים ומכשירים', 'Chats and devices'],
    [
      'מי כתב למי ומתי, והודעות מוצפנות שאיננו יכולים לקרוא: כדי למסור ולשחזר אותן.',
      'Who wrote to whom and when, and encrypted messages that we cannot read: to deliver and restore them.',
    ],
    [
      'עד שתמחקו אותם או את החשבון. הנמענים שומרים את מה שקיבלו.',
      'Until you delete them or the account. Recipients keep what they received.',
    ],
  ),
  files: category(
    ['קבצים', 'Files'],
    [
      'תמונות, סרטונים, הקלטות ומסמכים שהעליתם. קובצי צ׳אט מוצפנים.',
      'Pictures, video, audio and documents that you uploaded. Chat files are encrypted.',
    ],
    [
      'כל עוד פריט משתמש בהם. העלאה שלא נשלחה: שבוע.',
      'While an item uses them. An upload that was never sent: a week.',
    ],
  ),
  published: category(
    ['פרסומים וקופונים', 'Posts and coupons'],
    [
      'פרסומים, תגובות, סימוני ״חכם״ וקופונים: כדי להציג אותם.',
      'Posts, comments, wise marks and coupons: to show them.',
    ],
    UNTIL_DELETED,
  ),
  live: category(
    ['שיחות ושידורים', 'Calls and broadcasts'],
    [
      'מי התקשר או צפה ומתי, לבבות ותגובות. קול ותמונה אינם מוקלטים.',
      'Who called or watched and when, hearts and comments. Sound and picture are never recorded.',
    ],
    ['שיחות: 90 יום. שידורים: 30 יום.', 'Calls: 90 days. Broadcasts: 30 days.'],
  ),
  moderation: category(
    ['דיווחים ופיקוח', 'Reports and moderation'],
    [
      'מה שסונן או דווח, והחלטות המפקחים: כדי לשמור על תוכן ראוי.',
      'What was flagged or reported, and what moderators decided: to keep content fit.',
    ],
    ['שנה מסיום הטיפול, או עד מחיקת החשבון.', 'A year once decided, or until you delete the account.'],
  ),
  support: category(
    ['פניות לתמיכה', 'Support tickets'],
    ['כדי לענות לכם. פניית חירום עשויה לכלול מידע רפואי.', 'To answer you. An emergency ticket may hold health data.'],
    ['180 יום.', '180 days.'],
  ),
  compliance: category(
    ['הסכמות ותיעוד לפי חוק', 'Consents and legal records'],
    [
      'הסכמות, בקשות תיקון, אירועי אבטחה ויומן הגישה של הצוות.',
      "Consents, correction requests, security incidents and the staff's access log.",
    ],
    [
      'עד מחיקת החשבון. יומן הגישה, שיש בו מזהים בלבד: 24 חודשים.',
      'Until you delete the account. The access log, which holds ids only: 24 months.',
    ],
  ),
  library: category(
    ['ספריית התורה', 'The Torah library'],
    ['שיעורים. השרת אינו שומר במה צפיתם.', 'Lessons. The server does not keep what you studied.'],
    ['אין בה מידע אישי.', 'It holds no personal data.'],
  ),
};
export type CategoryName = keyof typeof CATEGORIES;
