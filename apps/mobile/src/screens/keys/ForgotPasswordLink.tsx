import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useAppNavigation } from '../../destinations';

export function ForgotPasswordLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Button kind="quiet" label={t('keys.forgotPassword')} onPress={() => navigation.navigate('ResetPassword')} />;
}
