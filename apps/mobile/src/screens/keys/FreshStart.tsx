import { useTranslation } from 'react-i18next';
import { GatePage } from '../../components/keys/GatePage';
import { passwordSecret } from '../../components/keys/secret-fields';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Note } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useNow } from '../../hooks/client';
import { dateAndTime } from '../../i18n/format';
import { WaysOut, type Postponable } from './GateNotices';
import { SecretForm } from './SecretForm';

export function FreshStartForm({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  return (
    <Screen title={t('keys.freshStart')} onBack={onBack}>
      <Text>{t('keys.freshStartBody')}</Text>
      <Note icon="time-outline" text={t('keys.freshStartWait')} />
      <SecretForm
        kind="danger"
        field={passwordSecret}
        action={t('keys.freshStartGo')}
        onSubmit={(password) => actions.requestFreshStart(password)}
      />
    </Screen>
  );
}

export function FreshStartWait({ readyAt, onLater }: Postponable & { readyAt: string }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const due = Date.parse(readyAt) <= useNow();
  const complete = useTask(() => actions.completeFreshStart());
  const cancel = useTask(() => actions.cancelFreshStart());
  return (
    <GatePage
      icon="hourglass-outline"
      title={t(due ? 'keys.freshStartDue' : 'keys.freshStartPending')}
      body={due ? t('keys.freshStartBody') : t('keys.freshStartPendingBody', { when: dateAndTime(readyAt) })}
    >
      <FailureNote error={complete.error ?? cancel.error} />
      {due && (
        <Button
          kind="danger"
          label={t('keys.freshStartGo')}
          busy={complete.isPending}
          onPress={() => complete.mutate()}
        />
      )}
      <Button
        kind="secondary"
        label={t('keys.freshStartCancel')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
      <WaysOut onLater={onLater} />
    </GatePage>
  );
}
