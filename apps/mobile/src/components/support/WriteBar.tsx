import { SUPPORT_MESSAGE_LENGTH } from '@kosher/types/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { IconButton } from '../ui/Button';
import { Input } from '../ui/Field';
import { Inline } from '../ui/Layout';
import { FailureNote } from '../ui/States';

interface WriteBarProps {
  label: string;
  disabled?: boolean;
  send: (body: string) => Promise<unknown>;
  /** Told whether there is unsent text. */
  onDraft?: (unsent: boolean) => void;
}

/** The text stays in place until the server has it. */
export function WriteBar({ label, disabled, send, onDraft }: WriteBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState<{ sending?: boolean; error?: unknown }>({});

  function write(draft: string) {
    setText(draft);
    onDraft?.(draft.trim() !== '');
  }

  async function submit() {
    if (attempt.sending || !text.trim()) return;
    setAttempt({ sending: true });
    try {
      await send(text);
      write('');
      setAttempt({});
    } catch (error) {
      setAttempt({ error });
    }
  }

  return (
    <>
      <FailureNote error={attempt.error} />
      <Inline align="flex-end">
        <Input multiline aria-label={label} aria-disabled={disabled} placeholder={label} readOnly={disabled || attempt.sending} maxLength={SUPPORT_MESSAGE_LENGTH} value={text} onChangeText={write} style={[styles.input, disabled && styles.disabled]} />
        <IconButton kind="primary" size={48} icon="send" label={t('common.send')} disabled={disabled} aria-busy={attempt.sending} onPress={submit} />
      </Inline>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.5 },
}));
