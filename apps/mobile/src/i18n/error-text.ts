import { CodedError, isErrorCode } from '@kosher/types/errors';
import { i18n } from './index';

/** The text for a form field's error, whose message is an error code. */
export const causeText = (cause: string | undefined): string =>
  i18n.t(`errors.${cause && isErrorCode(cause) ? cause : 'INVALID_INPUT'}`);

/** What to tell the user about anything that was thrown. */
export function errorText(error: unknown): string {
  if (!(error instanceof CodedError)) return i18n.t('common.unexpected');
  const [cause] = Object.values(fieldCauses(error));
  return cause ? causeText(cause) : i18n.t(`errors.${error.code}`, { replace: error.details });
}

/** The fields that the server refused, each with its cause. */
const fieldCauses = (error: unknown) =>
  (error instanceof CodedError && error.code === 'INVALID_INPUT' ? (error.details?.fields ?? {}) : {}) as Record<
    string,
    string
  >;
