import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Inline, Stack } from '../../components/ui/Layout';
import { Note } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useSafety } from '../../hooks/keys/queries';
import { isolate } from '../../i18n/languages';
import { space } from '../../themes/scales';

/** Shown in a conversation from when the other person starts a new identity until the user accepts that. */
export function KeyChangeNotice({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useIdentityActions();
  const { data: safety } = useSafety(userId);
  const accept = useTask(() => actions.acceptKeyChange(userId));
  if (!safety?.changedAt) return null;
  const held = safety.trust === 'changed' ? ` ${t('keys.keyChangedHeld')}` : '';
  return (
    <Stack gap="xs" style={{ padding: space.sm }}>
      <Note tone="warning" icon="shield-outline" text={t('keys.keyChanged', { name: isolate(name) }) + held} />
      <Inline wrap justify="center">
        <Button
          compact
          kind="secondary"
          label={t('keys.compareNumber')}
          onPress={() => navigation.navigate('SafetyNumber', { userId })}
        />
        <Button compact label={t('keys.acceptChange')} busy={accept.isPending} onPress={() => accept.mutate()} />
      </Inline>
    </Stack>
  );
}
