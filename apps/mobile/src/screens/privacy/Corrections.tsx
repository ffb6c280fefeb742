import { zodResolver } from '@hookform/resolvers/zod';
import { privacyRoutes } from '@kosher/types/privacy';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CorrectionCard } from '../../components/privacy/CorrectionCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { Stack } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useAction, usePages } from '../../hooks/api';
import { useNow } from '../../hooks/client';
import { useLeaveGuard } from '../../hooks/forms';
import { DeskRow } from './PrivacyCentre';

export function Corrections() {
  const { t } = useTranslation();
  const now = useNow();
  const form = useForm({ resolver: zodResolver(privacyRoutes.askCorrection.input), defaultValues: { text: '' } });
  const ask = useAction(privacyRoutes.askCorrection, {
    refresh: [privacyRoutes.corrections],
    onSuccess: () => form.reset(),
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen title={t('privacy.corrections')} scroll={false}>
      <PagedList
        pages={usePages(privacyRoutes.corrections, {})}
        empty={{ icon: 'create-outline', title: t('privacy.noCorrections') }}
        renderItem={(request) => <CorrectionCard request={request} now={now} />}
        header={
          <Stack>
            <DeskRow />
            <Card>
              <FormField
                control={form.control}
                name="text"
                multiline
                label={t('privacy.correctionField')}
                hint={t('privacy.correctionHint')}
              />
              <Button
                label={t('common.send')}
                busy={ask.isPending}
                onPress={form.handleSubmit((request) => ask.mutate(request))}
              />
            </Card>
          </Stack>
        }
      />
    </Screen>
  );
}
