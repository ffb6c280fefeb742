import { zodResolver } from '@hookform/resolvers/zod';
import { incidentFields, staffRoutes } from '@kosher/types/staff';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { FormField } from '../../components/ui/FormField';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { useAction } from '../../hooks/api';
import { useLeaveGuard } from '../../hooks/forms';

const writtenFields = incidentFields.pick({ title: true, description: true });

export function NewIncident({ navigation }: ScreenProps<'NewIncident'>) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(writtenFields), defaultValues: { title: '', description: '' } });
  const [severe, setSevere] = useState(false);
  const [everyone, setEveryone] = useState(false);
  const [names, setNames] = useState('');
  const mayLeave = useLeaveGuard(form.formState.isDirty);
  const record = useAction(staffRoutes.recordIncident, {
    refresh: [staffRoutes.incidents],
    onSuccess: () => (mayLeave(), navigation.goBack()),
  });
  const affected = everyone ? 'everyone' : (names.match(/[^\s,;@]+/g) ?? []);
  return (
    <Screen title={t('privacy.newIncident')}>
      <FormField control={form.control} name="title" label={t('privacy.incidentTitle')} />
      <FormField control={form.control} name="description" multiline label={t('privacy.incidentDescription')} />
      <Card flush>
        <SwitchRow label={t('privacy.severe')} detail={t('privacy.severeDetail')} value={severe} onChange={setSevere} />
        <SwitchRow label={t('privacy.everyone')} value={everyone} onChange={setEveryone} />
      </Card>
      {!everyone && (
        <Field multiline autoCapitalize="none" label={t('privacy.usernames')} value={names} onChangeText={setNames} />
      )}
      <Button
        label={t('common.save')}
        busy={record.isPending}
        onPress={form.handleSubmit((written) => record.mutate({ ...written, severe, affected }))}
      />
    </Screen>
  );
}
