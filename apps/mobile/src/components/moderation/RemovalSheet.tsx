import { zodResolver } from '@hookform/resolvers/zod';
import { decisionFields, type DecisionFields } from '@kosher/types/moderation';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { FailureNote } from '../ui/States';
import { Text } from '../ui/Text';

export const REMOVALS = ['remove', 'warn', 'suspend'] as const;
export type Removal = (typeof REMOVALS)[number];

const SUSPENSION_DAYS = [1, 7, 30, 365];

interface RemovalSheetProps {
  decision: Removal;
  busy: boolean;
  error: unknown;
  onSubmit: (fields: DecisionFields) => void;
  onClose: () => void;
}

export function RemovalSheet({ decision, busy, error, onSubmit, onClose }: RemovalSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(decisionFields),
    defaultValues: { decision, reason: '', suspendDays: 7 },
  });
  const lengths = SUSPENSION_DAYS.map((count) => ({ value: count, label: t('moderation.days', { count }) }));
  return (
    <Sheet open title={t(`moderation.${decision}`)} onClose={onClose}>
      <Text color="muted">{t(`moderation.explain_${decision}`)}</Text>
      <FormField control={control} name="reason" label={t('moderation.reason')} multiline />
      {decision === 'suspend' && (
        <Controller
          control={control}
          name="suspendDays"
          render={({ field }) => (
            <Chips label={t('moderation.suspendFor')} options={lengths} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FailureNote error={error} />
      <Button
        kind="danger"
        label={t(`moderation.${decision}`)}
        busy={busy}
        onPress={handleSubmit((fields) => onSubmit(fields))}
      />
    </Sheet>
  );
}
