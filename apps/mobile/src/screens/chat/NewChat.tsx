import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { PersonChooser } from './PersonChooser';

export function NewChat({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('chat.newChat')}>
      <PersonChooser onChoose={({ id }) => navigation.replace('Conversation', { userId: id })} />
    </Screen>
  );
}
