import type { supportErrors } from '@kosher/types/errors/support';
import type { ErrorPhrases, Phrases } from '../phrase';

export const support = {
  title: ['תמיכה', 'Support'],
  emptyTitle: ['איך אפשר לעזור?', 'How can we help?'],
  emptyBody: [
    'כתבו לנו בכל שעה בימי החול. צוות התמיכה קורא את השיחה הזאת, ולכן היא אינה מוצפנת מקצה לקצה.',
    'Write at any hour on weekdays. Support staff read this chat, so it is not end-to-end encrypted.',
  ],
  yourMessage: ['הודעה לתמיכה', 'Message to support'],
  yourReply: ['תשובה לפנייה', 'Reply to the ticket'],
  staff: ['צוות התמיכה', 'Support staff'],
  closedUntil: [
    'התמיכה סגורה בשבת ובחג. נחזור ב{{when}}.',
    'Support is closed on the Sabbath and festivals. It opens on {{when}}.',
  ],
  state_open: ['ממתינה למענה', 'Open'],
  state_answered: ['נענתה', 'Answered'],
  state_closed: ['סגורה', 'Closed'],
  emergency: ['חירום – פיקוח נפש', 'Emergency – danger to life'],
  callFirst: [
    'בסכנת חיים מתקשרים מיד. אל תחכו למענה כאן.',
    'If a life is in danger, call now. Do not wait for an answer here.',
  ],
  ambulance: ['מד״א', 'Ambulance'],
  police: ['משטרה', 'Police'],
  fire: ['כבאות', 'Fire'],
  noDialer: [
    'אין חייגן במכשיר הזה. חייגו {{number}} מכל טלפון.',
    'This device has no dialer. Dial {{number}} from any phone.',
  ],
  description: ['מה קרה?', 'What happened?'],
  descriptionHint: [
    'תיאור קצר. הוא יגיע מיד למפקח הכונן.',
    'A short description. It goes at once to the moderator on call.',
  ],
  alertOnCall: ['הזעקת הכונן', 'Alert the moderator on call'],
  newEmergency: ['דיווח על מקרה חירום נוסף', 'Report another emergency'],
  alert_nobodyOnCall: [
    'הפנייה נשמרה, אבל אין כעת כונן. התקשרו למספרי החירום.',
    'Your ticket is saved, but nobody is on call now. Call the emergency numbers.',
  ],
  alert_alerting: ['הכונן הוזעק. ממתינים לאישורו.', 'The moderator on call has been alerted.'],
  alert_unacknowledged: [
    'הכונן לא הגיב במשך שתי דקות. התקשרו למספרי החירום.',
    'The moderator on call has not responded in two minutes. Call the emergency numbers.',
  ],
  alert_acknowledged: [
    'הכונן קיבל את הפנייה. המענה ניתן באישור רב.',
    'A moderator has your ticket, and replies with a rabbi’s approval.',
  ],
  inbox: ['פניות לתמיכה', 'Support inbox'],
  emergencies: ['חירום', 'Emergencies'],
  inboxEmpty: ['אין כאן פניות', 'No tickets here'],
  inboxEmptyBody: ['פניות חדשות יופיעו כאן מעצמן.', 'New tickets appear here by themselves.'],
  onCall: ['כוננות לפיקוח נפש', 'On call for emergencies'],
  onCallDetail: [
    'התראה תצלצל גם בשבת ובחג. יש להשאיר את האפליקציה פתוחה ומחוברת.',
    'An alarm rings, on the Sabbath too. Keep the app open and connected.',
  ],
  alarm: ['{{count}} פניות חירום ממתינות', '{{count}} emergencies are waiting'],
  alarm_one: ['פניית חירום ממתינה', 'An emergency is waiting'],
  openEmergencies: ['לפניות החירום', 'Open emergencies'],
  acknowledge: ['קיבלתי, בטיפולי', 'I have this'],
  approvalNote: ['אישור הרב', 'Rabbi’s approval'],
  approvalHint: [
    'שם הרב, מתי אישר ומה. בלי זה אי אפשר להשיב.',
    'Which rabbi approved what, and when. No reply is possible without it.',
  ],
  recordApproval: ['רישום האישור', 'Record the approval'],
  approvalRecorded: ['אישור הרב: {{note}}', 'Rabbi’s approval: {{note}}'],
  closeTicket: ['סגירת הפנייה', 'Close the ticket'],
} satisfies Phrases;

export const supportFailures = {
  SUPPORT_CLOSED: [
    'התמיכה סגורה עד צאת השבת או החג, חוץ ממקרי פיקוח נפש.',
    'Support is closed until the Sabbath or festival ends, except for danger to life.',
  ],
  RABBI_APPROVAL_REQUIRED: ['יש לרשום את אישור הרב לפני המענה.', 'Record the rabbi’s approval before replying.'],
  TICKET_CLOSED: ['הפנייה כבר נסגרה.', 'This ticket is closed.'],
} satisfies ErrorPhrases<typeof supportErrors>;
