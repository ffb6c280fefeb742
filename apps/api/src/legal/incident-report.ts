import type { Config } from '../config';

interface Incident {
  id: string;
  title: string;
  description: string;
  severe: boolean;
  affectedCount: number;
  createdAt: Date;
}

const UNSET = '(להשלמה / to be filled in)';

/** The facts that the operator files with the Privacy Protection Authority. */
export const authorityReport = (config: Config, incident: Incident): string =>
  [
    'דיווח לרשות להגנת הפרטיות על אירוע אבטחה',
    'Report of a security incident to the Privacy Protection Authority',
    'תקנה 11 לתקנות הגנת הפרטיות (אבטחת מידע), התשע״ז–2017',
    '',
    `בעל השליטה במאגר / Controller: ${config.CONTROLLER_NAME ?? UNSET}, ${config.CONTROLLER_CONTACT ?? UNSET}`,
    `הממונה על הגנת הפרטיות / Privacy officer: ${config.PRIVACY_OFFICER_CONTACT ?? UNSET}`,
    'רמת האבטחה / Security level: גבוהה / high',
    `מספר האירוע / Reference: ${incident.id}`,
    `מועד הרישום / Registered: ${incident.createdAt.toISOString()}`,
    `חומרה / Severity: ${incident.severe ? 'חמור, יש לדווח מיד / severe, report at once' : 'לא חמור / not severe'}`,
    `מספר האנשים שנפגעו / People affected: ${incident.affectedCount}`,
    `הודעה להם באפליקציה / Told in the app: ${incident.severe ? 'כן / yes' : 'לא / no'}`,
    '',
    incident.title,
    incident.description,
    '',
  ].join('\n');
