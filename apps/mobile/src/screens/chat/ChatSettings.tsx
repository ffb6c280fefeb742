import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Note } from '../../components/ui/States';
import { useTask } from '../../hooks/api';
import { useAlertSettings } from '../../hooks/chat/alerts';
import { useChatActions, useChats } from '../../hooks/chat/messenger';
import { PictureRules } from './PictureRules';

export function ChatSettings() {
  const { t } = useTranslation();
  const { showTyping, readMarks } = useChats((state) => state.settings);
  const actions = useChatActions();
  const { mutate: setMarks } = useTask((marks: Parameters<typeof actions.setMarks>[0]) => actions.setMarks(marks));
  const { alerts, change } = useAlertSettings();
  const alerting = Boolean(alerts?.wanted && alerts.permission === 'granted');
  return (
    <Screen title={t('chat.settings')}>
      <PictureRules />
      <Section title={t('chat.marks')}>
        <SwitchRow
          icon="ellipsis-horizontal"
          label={t('chat.showTyping')}
          detail={t('chat.mutual')}
          value={showTyping}
          onChange={(on) => setMarks({ showTyping: on })}
        />
        <SwitchRow
          icon="checkmark-done"
          label={t('chat.readMarks')}
          detail={t('chat.mutual')}
          value={readMarks}
          onChange={(on) => setMarks({ readMarks: on })}
        />
      </Section>
      <Section title={t('chat.alerts')}>
        <SwitchRow
          icon="notifications-outline"
          label={t('chat.alertsOn')}
          detail={t('chat.alertsOnDetail')}
          value={alerting}
          onChange={(wanted) => change({ wanted })}
        />
        <SwitchRow
          icon="eye-outline"
          label={t('chat.alertsText')}
          disabled={!alerting}
          value={Boolean(alerts?.showText)}
          onChange={(showText) => change({ showText })}
        />
      </Section>
      {alerts?.permission === 'denied' && <Note tone="warning" text={t('chat.alertsRefused')} />}
    </Screen>
  );
}
