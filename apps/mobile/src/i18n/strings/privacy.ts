import type { privacyErrors } from '@kosher/types/errors/privacy';
import type { ErrorPhrases, Phrases } from '../phrase';

export const privacy = {
  centre: ['מרכז הפרטיות', 'Privacy centre'],
  yourData: ['המידע שלכם', 'Your data'],
  notice: ['הודעת הפרטיות ותנאי השימוש', 'Privacy notice and terms'],
  noticeChanged: ['הודעת הפרטיות עודכנה', 'The privacy notice has changed'],
  acceptNotice: ['קראתי ואני מסכים', 'I have read it and agree'],
  holdings: ['מה אנחנו שומרים ולכמה זמן', 'What we hold, and for how long'],
  keptFor: ['נשמר: {{kept}}', 'Kept: {{kept}}'],
  contacts: ['למי פונים', 'Whom to contact'],
  controller: ['האחראי למידע', 'Controller'],
  officer: ['הממונה על הגנת הפרטיות', 'Privacy officer'],
  localServer: ['מי שמפעיל את השרת הזה', 'Whoever runs this server'],
  reach: ['מי יכול למצוא אותי ולפנות אליי', 'Who can find and contact me'],
  blocked: ['חסומים', 'Blocked people'],
  devices: ['מכשירים', 'Devices'],

  consents: ['הסכמות', 'Consents'],
  consentHistory: ['היסטוריית ההסכמות', 'Consent history'],
  consent_notice: ['הודעת הפרטיות', 'Privacy notice'],
  consent_age: ['הצהרת גיל', 'Age declaration'],
  consent_sabbath: ['שמירת מידע על שמירת שבת', 'Keeping my Sabbath observance'],
  consent_crashReports: ['דיווחי תקלות', 'Crash reports'],
  consent_promotions: ['עדכונים על קופונים', 'Coupon announcements'],
  about_sabbath: [
    'נדרש למצב שבת. המידע לא מוצג לאחרים, אך פרסומים מוסתרים ושיחות שנדחות עשויים ללמד עליו.',
    'Sabbath mode needs it. Others are not shown it, but hidden posts and declined calls can reveal it.',
  ],
  about_crashReports: ['נשלחים ל־Sentry עם מזהה החשבון בלבד.', 'Sent to Sentry with your account id alone.'],
  about_promotions: [
    'התראה כשעסק מהחברים שלכם מפרסם קופון.',
    'A bell item when a business among your friends publishes a coupon.',
  ],
  given: ['ניתנה', 'Given'],
  withdrawn: ['בוטלה', 'Withdrawn'],
  consentDetail: ['{{when}} · גרסה {{version}}', '{{when}} · version {{version}}'],

  visits: ['מי מהצוות עיין במידע שלי', 'Which staff looked at my data'],
  noVisits: ['איש מהצוות לא עיין במידע שלכם', 'No staff have looked at your data'],
  formerStaff: ['איש צוות לשעבר', 'A former member of staff'],
  purpose_moderation: ['בדיקת תוכן שסונן או דווח', 'To review flagged or reported content'],
  purpose_support: ['טיפול בפנייה לתמיכה', 'To handle a support ticket'],
  purpose_privacy: ['טיפול בענייני פרטיות', 'To handle a privacy matter'],
  purpose_library: ['ניהול הספרייה', 'To manage the library'],

  corrections: ['בקשות לתיקון מידע', 'Correction requests'],
  correctionField: ['מה צריך לתקן?', 'What should be corrected?'],
  correctionHint: [
    'את הפרופיל אפשר לערוך לבד. על כל בקשה אחרת נענה תוך 30 יום.',
    'You can edit your profile yourself. We answer any other request within 30 days.',
  ],
  noCorrections: ['אין בקשות', 'No requests'],
  state_open: ['בטיפול, עד {{due}}', 'Open, due {{due}}'],
  state_corrected: ['תוקן', 'Corrected'],
  state_refused: ['נדחה', 'Refused'],
  incidents: ['אירועי אבטחה', 'Security incidents'],
  noIncidents: ['אין אירועי אבטחה', 'No security incidents'],

  export: ['ייצוא המידע שלי', 'Export my data'],
  exportBody: [
    'תקבלו קובץ ZIP אחד: כל מה שהשרת שומר עליכם, הקבצים שלכם והצ׳אטים, עם דף לקריאה שנפתח בלי חיבור. הקובץ אינו מוצפן, ולכן שמרו אותו במקום בטוח.',
    'You get one ZIP: all that the server holds on you, your files and your chats, with a page to read that opens offline. It is not encrypted, so keep it somewhere safe.',
  ],
  chatsAbsent: [
    'הצ׳אטים עדיין לא הגיעו כולם למכשיר הזה, ולכן יחסרו בקובץ. חברו את המכשיר בלשונית הצ׳אטים.',
    'Not all your chats are on this device yet, so the ZIP will lack them. Connect it in the Chats tab.',
  ],
  withFiles: ['כולל תמונות וקבצים', 'Include pictures and files'],
  password: ['סיסמה', 'Password'],
  exportAction: ['יצירת הקובץ', 'Build the ZIP'],
  stage_records: ['אוסף את המידע מהשרת', 'Collecting what the server holds'],
  stage_chats: ['אוסף את הצ׳אטים', 'Collecting chats'],
  stage_files: ['אוסף את הקבצים', 'Collecting files'],
  exported: ['הקובץ מוכן', 'The ZIP is ready'],
  exportedWithout: [
    'הקובץ מוכן. קבצים שכבר אינם זמינים: {{missing}}.',
    'The ZIP is ready. Files that are no longer available: {{missing}}.',
  ],

  erase: ['מחיקת החשבון', 'Delete account'],
  goes: ['מה נמחק', 'What goes'],
  goesBody: [
    'הפרופיל, החברים, הפרסומים, התגובות, הקופונים, הקבצים והצ׳אטים שלכם. הם נעלמים מיד, ונמחקים מהשרת תוך 30 יום לכל היותר. המכשיר הזה ינוקה.',
    'Your profile, friends, posts, comments, coupons, files and chats. They vanish at once, and leave the server within 30 days at most. This device is wiped.',
  ],
  stays: ['מה נשאר', 'What stays'],
  staysBody: [
    'הנמענים שומרים את ההודעות שקיבלו מכם ואת הקבצים שכבר הורידו. יומן הגישה של הצוות נשמר 24 חודשים לפי החוק, עם מזהה שכבר אינו מוביל אליכם.',
    "Recipients keep the messages that they got from you, and files that they already downloaded. The law keeps the staff's access log for 24 months, with an id that no longer leads to you.",
  ],
  eraseQuestion: ['למחוק את החשבון לתמיד?', 'Delete the account for good?'],
  eraseWarning: ['אי אפשר לבטל את המחיקה.', 'This cannot be undone.'],
  eraseForGood: ['מחיקה לתמיד', 'Delete for good'],

  staffTitle: ['אימות צוות', 'Staff sign-in'],
  enrolLead: [
    'עבודת צוות דורשת קוד מיישום אימות. הזינו את הסיסמה כדי להגדיר אותו.',
    'Staff work needs a code from an authenticator app. Enter your password to set one up.',
  ],
  scanLead: [
    'סרקו ביישום האימות, או הקלידו בו את המפתח.',
    'Scan this in your authenticator app, or type the key into it.',
  ],
  qrLabel: ['קוד QR ליישום האימות', 'QR code for the authenticator app'],
  staffCode: ['הקוד בן 6 הספרות', 'Six-digit code'],
  verify: ['אימות', 'Verify'],
  desk: ['פרטיות: בקשות ואירועים', 'Privacy requests and incidents'],
  requests: ['בקשות', 'Requests'],
  overdue: ['עבר המועד', 'Overdue'],
  answerField: ['מה תוקן, או מדוע לא', 'What was corrected, or why not'],
  newIncident: ['רישום אירוע', 'Register an incident'],
  incidentTitle: ['כותרת', 'Title'],
  incidentDescription: [
    'מה קרה, מה נעשה ומה על המשתמשים לעשות',
    'What happened, what was done, and what users should do',
  ],
  severe: ['אירוע חמור', 'Severe'],
  severeDetail: [
    'הנפגעים יקבלו הודעה, ויש לדווח מיד לרשות להגנת הפרטיות.',
    'The people affected are told, and the Privacy Protection Authority must be told at once.',
  ],
  everyone: ['כל המשתמשים נפגעו', 'Everyone was affected'],
  usernames: ['שמות המשתמשים שנפגעו', 'Usernames affected'],
  affectedCount: ['נפגעים: {{people}}', 'People affected: {{people}}'],
  report: ['הדיווח לרשות', 'Report for the Authority'],
} satisfies Phrases;

export const privacyFailures = {
  WRONG_STAFF_CODE: ['הקוד שגוי, או שכבר השתמשו בו.', 'The code is wrong, or has been used.'],
  STAFF_LOCKED: ['יותר מדי קודים שגויים. נסו שוב בעוד רבע שעה.', 'Too many wrong codes. Try again in 15 minutes.'],
  ALREADY_ENROLLED: [
    'יישום אימות כבר הוגדר. מפעיל השרת יכול לאפס אותו.',
    'An authenticator is already set. The operator can reset it.',
  ],
  NOT_ENROLLED: ['יש להגדיר תחילה יישום אימות.', 'Set up an authenticator first.'],
  UNKNOWN_USERNAMES: ['שמות המשתמשים האלה אינם קיימים: {{unknown}}', 'These usernames do not exist: {{unknown}}'],
  EXPORT_TOO_LARGE: [
    'קובץ ZIP אחד מכיל עד 4GB ו־65,000 קבצים. ייצאו שוב בלי הקבצים.',
    'One ZIP holds 4 GB and 65,000 files. Export again without the files.',
  ],
} satisfies ErrorPhrases<typeof privacyErrors>;
