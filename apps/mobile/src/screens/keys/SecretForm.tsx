import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { SecretField } from '../../components/keys/secret-fields';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Stack } from '../../components/ui/Layout';
import { useTask } from '../../hooks/api';
import { errorText } from '../../i18n/error-text';

interface SecretFormProps {
  field: SecretField;
  action: string;
  kind?: 'primary' | 'secondary' | 'danger';
  initial?: string;
  autoFocus?: boolean;
  onSubmit: (secret: string) => Promise<unknown>;
}

/** One secret and one button. A refusal shows beside the field, and what was typed stays. */
export function SecretForm({ field, action, kind, initial = '', autoFocus, onSubmit }: SecretFormProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ secret: field.schema })),
    defaultValues: { secret: initial },
  });
  const task = useTask(onSubmit, { onSuccess: () => reset(), onError: () => undefined });
  const submit = () => void (task.isPending || handleSubmit(({ secret }) => task.mutate(secret))());
  return (
    <Stack>
      <FormField
        control={control}
        name="secret"
        {...field.props()}
        {...(task.error && { error: errorText(task.error) })}
        autoFocus={autoFocus}
        onChange={() => task.error && task.reset()}
        onSubmitEditing={submit}
      />
      <Button label={action} kind={kind} busy={task.isPending} onPress={submit} />
    </Stack>
  );
}
