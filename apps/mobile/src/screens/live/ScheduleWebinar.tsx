import { zodResolver } from '@hookform/resolvers/zod';
import { because } from '@kosher/types/fields';
import { LIVE_LIMITS, liveRoutes, webinarFields } from '@kosher/types/live';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { FormField } from '../../components/ui/FormField';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import { useAction } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useLeaveGuard } from '../../hooks/forms';
import { causeText } from '../../i18n/error-text';
import { dateAndTime } from '../../i18n/format';
import { MomentPicker } from '../../platform/moment-picker';

const form = webinarFields.extend({
  scheduledFor: z.date(because('LIVE_BAD_TIME')).transform((moment) => moment.toISOString()),
});

function tomorrowEvening(now: Date) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, 20, 30);
}

export function ScheduleWebinar() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useClient();
  const [now] = useState(() => new Date(clock.now()));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(form),
    defaultValues: { title: '', description: '', scheduledFor: tomorrowEvening(now) },
  });
  const { field: time, fieldState } = useController({ control, name: 'scheduledFor' });
  const release = useLeaveGuard(formState.isDirty);
  const schedule = useAction(liveRoutes.schedule, {
    refresh: [liveRoutes.list],
    onError: () => undefined,
    onSuccess({ id }) {
      release();
      navigation.replace('WatchLive', { id });
    },
  });

  const footer = (
    <>
      <FailureNote error={schedule.error} />
      <Button label={t('live.scheduleAction')} busy={schedule.isPending} onPress={handleSubmit((fields) => schedule.mutate(fields))} />
    </>
  );
  return (
    <Screen title={t('live.schedule')} footer={footer}>
      <FormField control={control} name="title" label={t('live.titleField')} maxLength={LIVE_LIMITS.title} />
      <FormField control={control} name="description" multiline label={t('live.descriptionField')} maxLength={LIVE_LIMITS.description} />
      <Stack gap="xs">
        <Text aria-hidden size="small" weight="medium" color="muted">
          {t('live.whenField')}
        </Text>
        <MomentPicker
          label={t('live.whenField')}
          caption={Number.isNaN(time.value.getTime()) ? '' : dateAndTime(time.value)}
          value={time.value}
          earliest={now}
          onChange={time.onChange}
        />
        <FieldError text={fieldState.error && causeText(fieldState.error.message)} />
      </Stack>
      <Note icon="notifications-outline" text={`${t('live.reminderNote')} ${t('live.friendsOnly')}`} />
    </Screen>
  );
}
