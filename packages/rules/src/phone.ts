import parsePhoneNumber from 'libphonenumber-js/min';

const STAR_NUMBER = /^(?:\*(\d{4})|(\d{4})\*)$/;
const PREMIUM_LINE = /^19\d{8}$/;
const SERVICE_LINE = /^1(?:[78]0\d|599)\d{6}$/;

/** A dialable number from what a person typed: E.164, `*1234` or `1800…`. Premium lines and the rest give null. */
export function readPhone(typed: string): string | null {
  const compact = typed.replace(/[\s\p{Cf}\p{Pd}().]/gu, '');
  // In right-to-left text a star number looks reversed, and people type what they see.
  const star = STAR_NUMBER.exec(compact);
  if (star) return `*${star[1] ?? star[2]}`;

  const parsed = parsePhoneNumber(compact, { defaultCountry: 'IL', extract: false });
  if (!parsed) return null;
  if (parsed.countryCallingCode === '972') {
    if (PREMIUM_LINE.test(parsed.nationalNumber)) return null;
    if (SERVICE_LINE.test(parsed.nationalNumber)) return parsed.nationalNumber;
  }
  return parsed.isValid() ? parsed.number : null;
}

/** A stored number as it is dialled in Israel: 02-623-4567. */
export function phoneAsDialled(stored: string): string {
  const parsed = parsePhoneNumber(stored);
  return (parsed?.country === 'IL' ? parsed.formatNational() : parsed?.formatInternational()) ?? stored;
}
