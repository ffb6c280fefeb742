import { zodResolver } from '@hookform/resolvers/zod';
import { because } from '@kosher/types/fields';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { pinSecret } from '../../components/keys/secret-fields';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { RadioRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useWatch } from '../../hooks/client';
import { useAppLock } from '../../hooks/keys/app-lock';
import { SecretForm } from './SecretForm';

const DELAYS = [0, 1, 5, 30];

const newPin = z
  .object({ pin: pinSecret.schema, again: z.string() })
  .refine(({ pin, again }) => pin === again, { ...because('LOCK_PINS_DIFFER'), path: ['again'] });

function NewPinForm() {
  const { t } = useTranslation();
  const lock = useAppLock();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(newPin), defaultValues: { pin: '', again: '' } });
  const turnOn = useTask((pin: string) => lock.turnOn(pin));
  const submit = () => void handleSubmit(({ pin }) => turnOn.mutate(pin))();
  return (
    <>
      <FormField
        control={control}
        name="pin"
        {...pinSecret.props()}
        label={t('keys.newPin')}
        hint={t('keys.pinHint')}
      />
      <FormField
        control={control}
        name="again"
        {...pinSecret.props()}
        label={t('keys.repeatPin')}
        onSubmitEditing={submit}
      />
      <Button label={t('keys.lockOn')} busy={turnOn.isPending} onPress={submit} />
    </>
  );
}

function LockChoices({ afterMinutes }: { afterMinutes: number }) {
  const { t } = useTranslation();
  const lock = useAppLock();
  const delay = useTask((minutes: number) => lock.setDelay(minutes));
  return (
    <>
      <Button icon="lock-closed-outline" label={t('keys.lockNow')} onPress={() => lock.lock()} />
      <Section title={t('keys.lockAfter')}>
        {DELAYS.map((count) => (
          <RadioRow
            key={count}
            label={count ? t('keys.lockAfterMinutes', { count }) : t('keys.lockAtOnce')}
            selected={count === afterMinutes}
            onPress={() => delay.mutate(count)}
          />
        ))}
      </Section>
      <Section padded title={t('keys.lockOff')}>
        <Text color="muted">{t('keys.lockOffBody')}</Text>
        <SecretForm
          kind="secondary"
          field={pinSecret}
          action={t('keys.lockOff')}
          onSubmit={(pin) => lock.turnOff(pin)}
        />
      </Section>
    </>
  );
}

export function PinSettings() {
  const { t } = useTranslation();
  const state = useWatch(useAppLock().state);
  return (
    <Screen title={t('keys.appLock')}>
      <Text color="muted">{t('keys.appLockBody')}</Text>
      {state.status === 'off' && <NewPinForm />}
      {state.status === 'open' && <LockChoices afterMinutes={state.afterMinutes} />}
    </Screen>
  );
}
