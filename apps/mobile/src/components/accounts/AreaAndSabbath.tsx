import type { OwnAccount } from '@kosher/types/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui/Card';
import { askFirst } from '../ui/Confirm';
import { SwitchRow } from '../ui/Row';
import { Note } from '../ui/States';
import { CityPicker } from './CityPicker';

type Observance = Pick<OwnAccount, 'cityId' | 'sabbathObserving' | 'rabbeinuTam'>;

/** Never gives Sabbath mode without a city, or without the user's consent. */
export function AreaAndSabbath({
  value,
  onChange,
}: {
  value: Observance;
  onChange: (change: Partial<Observance>) => void;
}) {
  const { t } = useTranslation();
  const [needsCity, setNeedsCity] = useState(false);

  function chooseCity(cityId: string | null) {
    const refused = cityId === null && value.sabbathObserving;
    setNeedsCity(refused);
    if (!refused) onChange({ cityId });
  }

  async function setObserving(wanted: boolean) {
    setNeedsCity(wanted && !value.cityId);
    if (!wanted) return onChange({ sabbathObserving: false, rabbeinuTam: false });
    const question = { title: t('accounts.sabbath'), body: t('accounts.sabbathConsent'), action: t('accounts.agree') };
    if (value.cityId && (await askFirst(question))) onChange({ sabbathObserving: true });
  }

  return (
    <Section title={t('accounts.areaAndSabbath')}>
      <CityPicker cityId={value.cityId} onChange={chooseCity} />
      <SwitchRow
        icon="moon-outline"
        label={t('accounts.sabbath')}
        detail={t('accounts.sabbathHint')}
        value={value.sabbathObserving}
        onChange={setObserving}
      />
      {value.sabbathObserving && (
        <SwitchRow
          icon="time-outline"
          label={t('accounts.rabbeinuTam')}
          detail={t('accounts.rabbeinuTamHint')}
          value={value.rabbeinuTam}
          onChange={(rabbeinuTam) => onChange({ rabbeinuTam })}
        />
      )}
      {needsCity && <Note tone="danger" text={t('errors.CITY_REQUIRED')} />}
    </Section>
  );
}
