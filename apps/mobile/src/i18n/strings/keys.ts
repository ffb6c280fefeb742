import type { keysErrors } from '@kosher/types/errors/keys';
import type { ErrorPhrases, Phrases } from '../phrase';

export const keys = {
  section: ['אבטחה', 'Security'],
  password: ['סיסמה', 'Password'],
  username: ['שם משתמש', 'Username'],
  dismiss: ['הסתרת ההודעה', 'Dismiss'],
  otherPerson: ['הצד השני', 'the other person'],
  unavailableTitle: ['לא הצלחנו לפתוח את הצ׳אטים', 'Your chats could not be opened'],
  signInAgain: ['כניסה מחדש', 'Sign in again'],
  notNow: ['המשך בלי צ׳אטים בינתיים', 'Continue without chats for now'],
  signOutWarning: [
    'כדי לראות שוב את הצ׳אטים תצטרכו את קוד השחזור, או אישור ממכשיר מחובר אחר.',
    'To see your chats again you will need your recovery code, or approval from another signed-in device.',
  ],

  code: ['קוד שחזור', 'Recovery code'],
  codeHint: ['42 ספרות, משמאל לימין, עם רווחים או בלעדיהם', '42 digits, with or without spaces'],
  codeAndBackup: ['קוד שחזור וגיבוי', 'Recovery code and backup'],
  saveCodeTitle: ['שמרו את קוד השחזור', 'Save your recovery code'],
  saveCodeBody: [
    'אם תשכחו את הסיסמה או תחליפו מכשיר, הקוד הזה יחזיר לכם את החשבון ואת הצ׳אטים.',
    'If you forget your password or change devices, this code brings back your account and your chats.',
  ],
  codeWarning: [
    'אין לנו עותק של הקוד, והוא לא יוצג שוב. אל תמסרו אותו לאיש, גם לא לתמיכה.',
    'We have no copy, and it will not be shown again. Give it to nobody, not even support.',
  ],
  sheetAccount: ['קוד השחזור של {{username}}', 'Recovery code of {{username}}'],
  sheetAdvice: [
    'שמרו את הדף במקום בטוח. מי שמחזיק בקוד יכול להיכנס לחשבון ולקרוא את הצ׳אטים.',
    'Keep this somewhere safe. Whoever has the code can enter the account and read its chats.',
  ],
  print: ['הדפסה', 'Print'],
  saveFile: ['שמירה', 'Save'],
  copy: ['העתקה', 'Copy'],
  copied: ['הועתק', 'Copied'],
  codeSaved: ['שמרתי את הקוד במקום בטוח', 'I have saved the code somewhere safe'],
  codeNotSaved: ['שמרו את הקוד, וסמנו זאת כאן.', 'Save the code, then tick this box.'],

  connectTitle: ['חיבור המכשיר לצ׳אטים', 'Connect this device to your chats'],
  connectBody: [
    'הצ׳אטים נעולים כך שרק המכשירים שלכם פותחים אותם. הקלידו את הקוד שקיבלתם בהרשמה.',
    'Your chats are locked so that only your own devices open them. Type the code that you got at sign-up.',
  ],
  revokedNote: ['המכשיר הזה הוסר מהחשבון. אפשר לחבר אותו מחדש.', 'This device was removed. You can connect it again.'],
  connect: ['חיבור המכשיר', 'Connect this device'],
  otherWays: ['הקוד לא בהישג יד?', 'No code at hand?'],
  askApproval: ['אישור ממכשיר אחר', 'Approve from another device'],
  askApprovalDetail: ['טלפון או מחשב שכבר מחובר לחשבון', 'A phone or computer that is already signed in'],
  approvalSteps: [
    'במכשיר המחובר פתחו את ההגדרות, בחרו ״מכשירים״ ואז ״חיבור מכשיר חדש״, והקלידו את הספרות האלה, משמאל לימין.',
    'On the signed-in device open Settings, choose Devices, then Connect a new device, and type these digits.',
  ],
  approvalDigits: ['הספרות שבמכשיר החדש', 'Digits on the new device'],
  approvalScan: [
    'או סרקו במצלמה של הטלפון שבו מותקן היישומון',
    'Or scan this with the camera of the phone that has the app',
  ],
  approvalWaiting: ['ממתינים לאישור. הספרות תקפות עוד {{time}}', 'Waiting for approval. The digits last for {{time}}'],
  approvalExpired: ['תוקף הספרות פג', 'The digits have expired'],
  approvalAgain: ['קבלת ספרות חדשות', 'Get new digits'],

  freshStart: ['התחלה מחדש', 'Start over'],
  freshStartDetail: ['אין לי קוד ואין לי מכשיר אחר', 'I have no code and no other device'],
  freshStartBody: [
    'תקבלו קוד שחזור חדש, והצ׳אטים יתחילו ריקים. שאר המכשירים ינותקו, ומי שמתכתב איתכם יראה הודעה על השינוי. הפרופיל, החברים והפרסומים נשארים. אם הקוד הישן יימצא, אפשר יהיה להחזיר בעזרתו את הצ׳אטים הישנים.',
    'You get a new recovery code, and your chats start empty. Your other devices are signed out, and the people you chat with see a notice. Your profile, friends and posts stay. If the old code turns up, it can still bring back the old chats.',
  ],
  freshStartWait: [
    'אם מכשיר אחר שלכם היה בשימוש בשבוע האחרון, נמתין יממה, לא כולל שבת וחג, כדי שאפשר יהיה לבטל ממנו.',
    'If another of your devices was used in the past week, it gets one day to cancel this, not counting Sabbaths and festivals.',
  ],
  freshStartGo: ['התחלה מחדש בלי הצ׳אטים הישנים', 'Start over without my old chats'],
  freshStartPending: ['הבקשה התקבלה', 'Your request is in'],
  freshStartPendingBody: [
    'אפשר יהיה להתחיל מחדש במועד הזה: {{when}}. הישארו מחוברים במכשיר הזה עד אז.',
    'You can start over on {{when}}. Stay signed in on this device until then.',
  ],
  freshStartDue: ['ההמתנה הסתיימה', 'The wait is over'],
  freshStartCancel: ['ביטול הבקשה', 'Cancel the request'],
  takeoverTitle: ['מישהו ביקש לאפס את הצ׳אטים שלכם', 'Someone asked to reset your chats'],
  takeoverBody: [
    'הבקשה נשלחה ממכשיר אחר, עם הסיסמה שלכם. אם לא תבטלו אותה עד {{when}}, המכשיר הזה ינותק והודעות חדשות יגיעו למכשיר האחר.',
    'The request came from another device, with your password. Unless you cancel it by {{when}}, this device is signed out and new messages go to that one.',
  ],
  takeoverStop: ['זה לא אני, לבטל', 'That was not me. Cancel it'],
  takeoverStopped: ['הבקשה בוטלה. החליפו עכשיו את הסיסמה.', 'Cancelled. Change your password now.'],
  takeoverMine: ['זה אני', 'That was me'],

  notConnected: ['הצ׳אטים אינם מחוברים במכשיר הזה', 'Chats are not connected on this device'],
  newDevice: ['מכשיר חדש חובר לחשבון', 'A new device was connected'],
  restoring: ['משחזרים את הצ׳אטים…', 'Bringing back your chats…'],
  restoreInterrupted: ['שחזור הצ׳אטים לא הושלם', 'Not all of your chats are back yet'],
  takeoverPending: ['בקשה לאיפוס הצ׳אטים ממתינה', 'A request to reset your chats is waiting'],

  devices: ['מכשירים', 'Devices'],
  devicesBody: [
    'רק המכשירים האלה יכולים לקרוא את הצ׳אטים שלכם. הסירו כל מכשיר שאבד או שאינכם מזהים.',
    'Only these devices can read your chats. Remove any that is lost, or that you do not recognise.',
  ],
  thisDevice: ['המכשיר הזה', 'This device'],
  lastUsed: ['התחבר לאחרונה: {{when}}', 'Last connected: {{when}}'],
  signedOutDevice: ['יצא מהחשבון. התחבר לאחרונה: {{when}}', 'Signed out. Last connected: {{when}}'],
  remove: ['הסרה', 'Remove'],
  removeNamed: ['הסרת {{name}}', 'Remove {{name}}'],
  removeBody: [
    'המכשיר ינותק ולא יוכל לקרוא שום הודעה חדשה. הודעות שכבר נמצאות בו יישארו בו.',
    'It is signed out, and can read no new message. Messages that are already on it stay there.',
  ],
  removed: ['המכשיר הוסר', 'The device was removed'],
  approveTitle: ['חיבור מכשיר חדש', 'Connect a new device'],
  approveBody: [
    'במכשיר החדש היכנסו לחשבון ובחרו ״אישור ממכשיר אחר״. הקלידו כאן את הספרות שיופיעו בו.',
    'On the new device, sign in and choose “Approve from another device”. Type the digits that it shows.',
  ],
  approveQuestion: ['לחבר את {{name}}?', 'Connect {{name}}?'],
  approveWarning: [
    'המכשיר יוכל לקרוא את כל הצ׳אטים שלכם. אשרו רק אם הוא נמצא לפניכם עכשיו, ולעולם לא ספרות שמישהו שלח לכם.',
    'It will be able to read all of your chats. Approve only a device that is in front of you, and never digits that someone sent you.',
  ],
  approve: ['אישור וחיבור', 'Approve'],
  approved: [
    'המכשיר חובר. השאירו את היישומון פתוח עד שהצ׳אטים יעברו.',
    'Connected. Keep the app open while your chats move over.',
  ],

  backup: ['גיבוי הצ׳אטים', 'Chat backup'],
  backupSwitch: ['שמירת גיבוי נעול', 'Keep a locked backup'],
  backupDetail: [
    'הגיבוי נשמר בשרת, ורק קוד השחזור פותח אותו.',
    'It is kept on the server, and only your recovery code opens it.',
  ],
  backupOffTitle: ['למחוק את הגיבוי?', 'Delete the backup?'],
  backupOffBody: [
    'הצ׳אטים יישארו רק במכשירים שלכם. אם כולם יאבדו, או שתצאו מהחשבון בכולם, לא תהיה דרך לשחזר אותם.',
    'Your chats will be on your devices alone. If you lose them all, or sign out of them all, nothing can bring the chats back.',
  ],
  backupOff: ['כיבוי ומחיקה', 'Turn off and delete'],
  replaceCode: ['הקוד אבד, או שמישהו ראה אותו', 'The code is lost, or someone saw it'],
  replaceCodeBody: [
    'תקבלו קוד חדש, והישן יפסיק לפעול. הצ׳אטים נשמרים.',
    'You get a new code, and the old one stops working. Your chats are kept.',
  ],
  replaceCodeGo: ['יצירת קוד חדש', 'Make a new code'],
  restore: ['שחזור צ׳אטים מהגיבוי', 'Bring back chats from a backup'],
  restoreBody: [
    'לשחזור שנקטע באמצע, או לקוד ישן שנמצא אחרי שהתחלתם מחדש.',
    'For a restore that was cut short, or an old code that turned up after you started over.',
  ],
  restoreGo: ['שחזור הצ׳אטים', 'Bring back my chats'],

  changePassword: ['החלפת סיסמה', 'Change password'],
  changePasswordBody: [
    'בשאר המכשירים תתבקשו להיכנס שוב. הצ׳אטים שבהם נשמרים.',
    'Your other devices will ask you to sign in again. Their chats are kept.',
  ],
  currentPassword: ['הסיסמה הנוכחית', 'Current password'],
  newPassword: ['סיסמה חדשה', 'New password'],
  newPasswordHint: ['8 תווים לפחות', 'At least 8 characters'],
  passwordChanged: ['הסיסמה הוחלפה', 'Your password was changed'],
  forgotPassword: ['שכחתי את הסיסמה', 'I forgot my password'],
  resetTitle: ['איפוס סיסמה', 'Reset your password'],
  resetBody: [
    'הקלידו את קוד השחזור שקיבלתם בהרשמה. בלעדיו אי אפשר לאפס את הסיסמה.',
    'Type the recovery code that you got at sign-up. The password cannot be reset without it.',
  ],
  resetGo: ['איפוס וכניסה', 'Reset and sign in'],

  safetyNumber: ['מספר ביטחון', 'Safety number'],
  safetyBody: [
    'השוו את המספר עם {{name}}, פנים אל פנים או בטלפון. אם הוא זהה אצל שניכם, איש מלבדכם אינו יכול לקרוא את הצ׳אט.',
    'Compare this number with {{name}}, in person or by phone. If you both see the same one, nobody else can read your chat.',
  ],
  safetyMatches: ['השווינו, והמספר זהה', 'We compared, and it is the same'],
  safetyMatchesDetail: [
    'אם מישהו יתחיל מחדש בחשבון הזה, נעצור לפני שליחת הודעה נוספת.',
    'If anyone starts over on that account, we will stop before sending anything more.',
  ],
  safetyRotation: [
    'המספר מתחלף גם כשאחד מכם מסיר מכשיר או מחליף קוד שחזור. במקרה כזה אין צורך להשוות שוב.',
    'The number also changes when either of you removes a device or replaces a recovery code. There is no need to compare again then.',
  ],
  noSafetyNumber: ['עדיין אין מספר ביטחון', 'No safety number yet'],
  keyChanged: [
    'מספר הביטחון עם {{name}} השתנה. בדרך כלל הסיבה היא מכשיר חדש בלי קוד השחזור, אבל ייתכן שמישהו אחר נכנס לחשבון.',
    'Your safety number with {{name}} has changed. That is usually a new device without the recovery code, but someone else may have entered the account.',
  ],
  keyChangedHeld: ['הודעות לא יישלחו עד שתאשרו.', 'Nothing is sent until you accept.'],
  acceptChange: ['אישור השינוי', 'Accept the change'],
  compareNumber: ['השוואת המספר', 'Compare the number'],

  appLock: ['נעילת היישומון', 'App lock'],
  appLockBody: [
    'קוד קצר שיידרש בכל פתיחה במכשיר הזה, כדי שבני בית ואורחים לא יוכלו להציץ.',
    'A short PIN that this device asks for whenever the app opens, so that family and guests cannot look in.',
  ],
  pin: ['קוד נעילה', 'PIN'],
  newPin: ['קוד נעילה חדש', 'New PIN'],
  pinHint: ['4 עד 12 ספרות', '4 to 12 digits'],
  repeatPin: ['הקלידו את הקוד שוב', 'Repeat the PIN'],
  lockOn: ['הפעלת הנעילה', 'Turn the lock on'],
  lockOff: ['ביטול הנעילה', 'Turn the lock off'],
  lockOffBody: [
    'כדי לבטל את הנעילה או להחליף את הקוד, הקלידו אותו.',
    'Type your PIN to turn the lock off, or to choose another.',
  ],
  lockNow: ['נעילה עכשיו', 'Lock now'],
  lockAfter: ['נעילה אחרי יציאה מהיישומון', 'Lock after leaving the app'],
  lockAtOnce: ['מיד', 'At once'],
  lockAfterMinutes: ['אחרי {{count}} דקות', 'After {{count}} minutes'],
  lockAfterMinutes_one: ['אחרי דקה', 'After 1 minute'],
  lockedTitle: ['היישומון נעול', 'The app is locked'],
  unlock: ['פתיחה', 'Unlock'],
  forgotPin: ['שכחתי את הקוד: יציאה מהחשבון', 'Forgot the PIN? Sign out'],
} satisfies Phrases;

export const keysFailures = {
  BAD_RECOVERY_CODE: ['נראה שנפלה טעות בהקלדה. בדקו את 42 הספרות.', 'That looks mistyped. Check all 42 digits.'],
  FORGED_DEVICE_LIST: [
    'לא הצלחנו לוודא לאילו מכשירים ההודעה תגיע, ולכן עצרנו. פנו לתמיכה.',
    'We could not confirm which devices this would reach, so we stopped. Contact support.',
  ],
  WRONG_RECOVERY_CODE: ['זה אינו קוד השחזור הנוכחי של החשבון.', 'This is not the account’s current recovery code.'],
  WRONG_APPROVAL_CODE: [
    'אין מכשיר שממתין עם הספרות האלה. בדקו אותן, או בקשו ספרות חדשות.',
    'No device is waiting with these digits. Check them, or get new ones.',
  ],
  DEVICE_NOT_LISTED: ['חברו קודם את המכשיר הזה לצ׳אטים.', 'Connect this device to your chats first.'],
  FRESH_START_NOT_DUE: ['ההמתנה עדיין לא הסתיימה.', 'The wait is not over yet.'],
  NO_KEYS_YET: ['החשבון הזה עדיין לא חובר לשום מכשיר.', 'This person has not signed in on any device yet.'],
  DEVICE_LIST_MOVED: ['רשימת המכשירים השתנתה הרגע. נסו שוב.', 'The list of devices has just changed. Try again.'],
  TOO_MANY_DEVICES: [
    'אפשר לחבר עד 8 מכשירים. הסירו קודם אחד מהם.',
    'An account has at most 8 devices. Remove one first.',
  ],
  KEY_CHANGE_UNACCEPTED: [
    'מספר הביטחון השתנה. אשרו את השינוי בצ׳אט כדי להמשיך לשלוח.',
    'The safety number has changed. Accept the change in the chat to go on sending.',
  ],
  KEYS_UNREADABLE: [
    'האחסון המאובטח של המכשיר אינו זמין. דבר לא נמחק. נסו שוב, ואם זה חוזר, היכנסו לחשבון מחדש עם קוד השחזור.',
    'This device’s secure storage is not answering. Nothing was deleted. Try again. If it keeps happening, sign in again with your recovery code.',
  ],
  BAD_LOCK_PIN: ['קוד נעילה מכיל 4 עד 12 ספרות.', 'A PIN has 4 to 12 digits.'],
  LOCK_PINS_DIFFER: ['הקודים אינם זהים.', 'The two PINs differ.'],
  WRONG_LOCK_PIN: ['קוד הנעילה שגוי.', 'The PIN is wrong.'],
  LOCK_PIN_WAIT: [
    'יותר מדי ניסיונות. נסו שוב בעוד {{seconds}} שניות.',
    'Too many attempts. Try again in {{seconds}} seconds.',
  ],
} satisfies ErrorPhrases<typeof keysErrors>;
