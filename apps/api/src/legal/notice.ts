import type { LegalNotice } from '@kosher/types/consents';
import type { Config } from '../config';

/** Raise it with any change of substance: every user is then shown the notice again. */
export const NOTICE_VERSION = '1';

const section = (title: [he: string, en: string], he: string, en: string) => ({
  title: { he: title[0], en: title[1] },
  body: { he, en },
});

export const noticeFor = (config: Config): LegalNotice => ({
  version: NOTICE_VERSION,
  sections: [
    section(
      ['מי אחראי למידע', 'Who controls your data'],
      `${config.CONTROLLER_NAME ?? 'מי שמפעיל את השרת הזה'}. ${config.CONTROLLER_CONTACT ?? ''}`.trim(),
      `${config.CONTROLLER_NAME ?? 'Whoever runs this server'}. ${config.CONTROLLER_CONTACT ?? ''}`.trim(),
    ),
    section(
      ['מה נאסף ולשם מה', 'What we collect, and why'],
      'אין חובה חוקית למסור מידע. בלי שם משתמש וסיסמה אי אפשר לפתוח חשבון; כל השאר לבחירתכם. המידע משמש להפעלת השירות, לפיקוח על התוכן ולאבטחה.',
      'No law obliges you to give data. Without a username and password there is no account; the rest is your choice. We use it to run the service, supervise content and keep it secure.',
    ),
    section(
      ['הזכויות שלכם', 'Your rights'],
      'אפשר לעיין במידע, לבקש לתקן אותו ולמחוק את החשבון.',
      'You may see your data, ask to correct it, and delete your account.',
    ),
  ],
  terms: [
    section(
      ['תוכן ראוי', 'Fit content'],
      'כל מה שמתפרסם עובר סינון, והמפקחים רשאים להסיר תוכן ולהשעות חשבון.',
      'All that is published is filtered. Moderators may remove content and suspend an account.',
    ),
  ],
});
