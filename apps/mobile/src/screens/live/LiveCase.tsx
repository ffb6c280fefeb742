import type { ReviewCase } from '@kosher/types/moderation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';

/** A reported broadcast in the moderators' queue. Nothing was recorded, so the way to judge it is to join. */
export function LiveCase({ item }: { item: ReviewCase }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <UserText>{item.text}</UserText>
      <Button kind="secondary" icon="eye-outline" label={t('live.supervise')} onPress={() => navigation.navigate('SuperviseLive', { id: item.targetId })} />
    </>
  );
}
