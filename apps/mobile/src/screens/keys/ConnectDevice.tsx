import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GatePage } from '../../components/keys/GatePage';
import { recoveryCodeSecret } from '../../components/keys/secret-fields';
import { Section } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Note } from '../../components/ui/States';
import { useIdentityActions, useIdentityNotices } from '../../hooks/chat/messenger';
import { AwaitApproval } from './AwaitApproval';
import { FreshStartForm, FreshStartWait } from './FreshStart';
import { WaysOut, type Postponable } from './GateNotices';
import { SecretForm } from './SecretForm';

export function ConnectDevice({ revoked, onLater }: Postponable & { revoked: boolean }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const { freshStart } = useIdentityNotices();
  const [way, setWay] = useState<'code' | 'approval' | 'freshStart'>('code');
  const back = () => setWay('code');

  if (freshStart?.mine) return <FreshStartWait readyAt={freshStart.readyAt} onLater={onLater} />;
  if (way === 'approval') return <AwaitApproval onBack={back} />;
  if (way === 'freshStart') return <FreshStartForm onBack={back} />;
  return (
    <GatePage icon="chatbubbles-outline" title={t('keys.connectTitle')} body={t('keys.connectBody')}>
      {revoked && <Note tone="warning" text={t('keys.revokedNote')} />}
      <SecretForm
        field={recoveryCodeSecret}
        action={t('keys.connect')}
        onSubmit={(code) => actions.joinWithCode(code)}
      />
      <Section title={t('keys.otherWays')}>
        <Row
          icon="phone-portrait-outline"
          label={t('keys.askApproval')}
          detail={t('keys.askApprovalDetail')}
          onPress={() => setWay('approval')}
        />
        <Row
          icon="refresh-outline"
          label={t('keys.freshStart')}
          detail={t('keys.freshStartDetail')}
          onPress={() => setWay('freshStart')}
        />
      </Section>
      <WaysOut onLater={onLater} />
    </GatePage>
  );
}
