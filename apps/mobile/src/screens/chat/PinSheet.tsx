import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { useTask } from '../../hooks/api';
import { errorText } from '../../i18n/error-text';

interface PinSheetProps {
  /** A new PIN is typed twice. */
  isNew: boolean;
  onSubmit: (pin: string) => Promise<void>;
  onClose: () => void;
}

const PIN = /^\d{4,12}$/;
const DIGITS = { secureTextEntry: true, inputMode: 'numeric', maxLength: 12, autoComplete: 'off' } as const;

export function PinSheet({ isNew, onSubmit, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [again, setAgain] = useState('');
  const [tried, setTried] = useState(false);
  const task = useTask((typed: string) => onSubmit(typed), { onSuccess: onClose, onError: () => undefined });
  const [malformed, mismatched] = [!PIN.test(pin), isNew && pin !== again];

  function submit() {
    setTried(true);
    if (!malformed && !mismatched) task.mutate(pin);
  }

  const error = tried && malformed ? t('chat.pinShape') : task.error ? errorText(task.error) : undefined;
  return (
    <Sheet open title={t(isNew ? 'chat.lock' : 'chat.enterPin')} onClose={onClose}>
      <Field
        {...DIGITS}
        autoFocus
        label={t('chat.pin')}
        hint={isNew ? t('chat.pinHint') : undefined}
        error={error}
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={submit}
      />
      {isNew && (
        <Field
          {...DIGITS}
          label={t('chat.pinAgain')}
          error={tried && mismatched ? t('chat.pinMismatch') : undefined}
          value={again}
          onChangeText={setAgain}
          onSubmitEditing={submit}
        />
      )}
      <Button label={t('common.continue')} busy={task.isPending} onPress={submit} />
    </Sheet>
  );
}
