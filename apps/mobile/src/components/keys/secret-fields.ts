import { readRecoveryCode } from '@kosher/crypto/recovery-code';
import { passwordField } from '@kosher/types/auth';
import { because } from '@kosher/types/fields';
import { z } from 'zod';
import { i18n } from '../../i18n';
import type { FieldProps } from '../ui/Field';

/** One kind of secret that people type: its rule, and how its field behaves. */
export interface SecretField {
  schema: z.ZodType<string, string>;
  props: () => FieldProps;
}

const longNumber = {
  inputMode: 'numeric',
  autoComplete: 'off',
  multiline: true,
  blurOnSubmit: true,
  maxLength: 400,
  style: { minHeight: 72 },
} as const;

export const recoveryCodeSecret: SecretField = {
  schema: z.string().refine(readRecoveryCode, because('BAD_RECOVERY_CODE')),
  props: () => ({ ...longNumber, label: i18n.t('keys.code'), hint: i18n.t('keys.codeHint') }),
};

export const approvalSecret: SecretField = {
  schema: z.string().min(1, because('REQUIRED')),
  props: () => ({ ...longNumber, label: i18n.t('keys.approvalDigits') }),
};

export const passwordSecret: SecretField = {
  schema: passwordField,
  props: () => ({
    label: i18n.t('keys.password'),
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'current-password',
  }),
};

export const newPasswordProps = (): FieldProps => ({
  ...passwordSecret.props(),
  label: i18n.t('keys.newPassword'),
  hint: i18n.t('keys.newPasswordHint'),
  autoComplete: 'new-password',
});

export const pinSecret: SecretField = {
  schema: z.string().regex(/^\d{4,12}$/, because('BAD_LOCK_PIN')),
  props: () => ({
    label: i18n.t('keys.pin'),
    icon: 'keypad-outline',
    inputMode: 'numeric',
    secureTextEntry: true,
    autoComplete: 'off',
    maxLength: 12,
  }),
};
