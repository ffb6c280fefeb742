import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { Note } from '../../components/ui/States';
import { useRestWarning } from '../../hooks/sabbath/rest';

/** For a call or broadcast. It buzzes too, since a phone held to the ear shows nothing. */
export function RestWarning() {
  const { t } = useTranslation();
  const minutes = useRestWarning();
  useEffect(() => void (minutes && Vibration.vibrate()), [minutes]);
  if (minutes === null) return null;
  return <Note tone={minutes === 1 ? 'danger' : 'warning'} icon="flame-outline" text={t('sabbath.warning', { count: minutes })} />;
}
