import { readLink } from '@kosher/rules/link';
import { readPhone } from '@kosher/rules/phone';
import { optionalAs } from './fields';

export const phoneField = optionalAs(readPhone, 'BAD_PHONE', 40);
export const linkField = optionalAs(readLink, 'BAD_LINK', 2000);
