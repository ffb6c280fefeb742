import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { LockNotice } from '../../components/ui/States';
import { useDuty } from '../../hooks/support/duty';
import { israelTime } from '../../i18n/israel-time';
import { StaffPrompt } from '../privacy/StaffPrompt';
import { Emergency } from '../support/Emergency';
import { Inbox } from '../support/Inbox';
import { Alarm } from '../support/OnCallAlarm';

export function ShabbatScreen({ until }: { until?: string }) {
  const { t } = useTranslation();
  const duty = useDuty();
  const [shown, show] = useState<'lock' | 'emergency' | 'inbox'>('lock');
  const body = [until && t('sabbath.lockUntil', { when: israelTime(until) }), t('sabbath.lockBody')];
  return (
    <>
      {shown === 'emergency' && <Emergency onBack={() => show('lock')} />}
      {shown === 'inbox' && <Inbox resting onBack={() => show('lock')} />}
      {shown === 'lock' && (
        <Screen
          footer={
            <Button
              kind="danger"
              icon="warning-outline"
              label={t('support.emergency')}
              onPress={() => show('emergency')}
            />
          }
        >
          <LockNotice icon="flame-outline" title={t('sabbath.lockTitle')} body={body.filter(Boolean).join(' ')}>
            {duty.onCall && (
              <Button kind="secondary" label={t('support.openEmergencies')} onPress={() => show('inbox')} />
            )}
          </LockNotice>
        </Screen>
      )}
      <StaffPrompt />
      <Alarm waiting={duty.waiting} onOpen={() => show('inbox')} />
    </>
  );
}
