import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import type { SlotProps } from '../../contributions';
import { useAppNavigation } from '../../destinations';

export function MessageButton({ person }: SlotProps['profileActions']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!person.acceptsContact || person.relation === 'self') return null;
  return (
    <Button
      compact
      kind="secondary"
      icon="chatbubble-outline"
      label={t('chat.message')}
      onPress={() => navigation.navigate('Conversation', { userId: person.id })}
    />
  );
}

export function ChatSettingsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row icon="chatbubbles-outline" label={t('chat.settings')} onPress={() => navigation.navigate('ChatSettings')} />
  );
}
