import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Directed } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { LockNotice } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useTone } from '../../hooks/calls/sound';
import { useDuty } from '../../hooks/support/duty';
import { TopLayer } from '../../platform/top-layer';

/** Rings until the moderator opens the inbox, and again for each further emergency. */
export function Alarm({ waiting, onOpen }: { waiting: number; onOpen: () => void }) {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(0);
  if (waiting < seen) setSeen(waiting);
  const ringing = waiting > seen;
  useTone(ringing ? 'ring' : null);
  if (!ringing) return null;

  const open = () => {
    setSeen(waiting);
    onOpen();
  };
  return (
    <TopLayer label={t('support.emergency')} onBack={open}>
      <Directed>
        <Screen>
          <LockNotice icon="warning-outline" title={t('support.emergency')} body={t('support.alarm', { count: waiting })} action={{ label: t('support.openEmergencies'), onPress: open }} />
        </Screen>
      </Directed>
    </TopLayer>
  );
}

export function OnCallAlarm() {
  const navigation = useAppNavigation();
  const { waiting } = useDuty();
  return <Alarm waiting={waiting} onOpen={() => navigation.navigate('SupportEmergencies')} />;
}
