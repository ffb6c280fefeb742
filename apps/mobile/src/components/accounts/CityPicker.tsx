import { cities, findCity } from '@kosher/rules/cities';
import { foldText } from '@kosher/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { currentLanguage } from '../../i18n';
import { space } from '../../themes/scales';
import { SearchBox } from '../ui/Field';
import { RadioRow, Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Note } from '../ui/States';

interface CityPickerProps {
  cityId: string | null;
  onChange: (cityId: string | null) => void;
}

function CityList({ cityId, onChange }: CityPickerProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const language = currentLanguage();
  const wanted = foldText(typed).trim();
  const found = cities
    .filter(({ name }) => foldText(`${name.he} ${name.en}`).includes(wanted))
    .sort((a, b) => (a.name[language] < b.name[language] ? -1 : 1));
  return (
    <>
      <View style={styles.inset}>
        <SearchBox label={t('accounts.searchCity')} value={typed} onChangeText={setTyped} />
      </View>
      <ScrollView role="radiogroup" aria-label={t('accounts.area')} keyboardShouldPersistTaps="handled">
        <View style={styles.inset}>
          {' '}
          <Note text={t(found.length > 0 ? 'accounts.cityHint' : 'accounts.noSuchCity')} />
        </View>
        {wanted === '' && (
          <RadioRow label={t('accounts.noCity')} selected={cityId === null} onPress={() => onChange(null)} />
        )}
        {found.map(({ id, name }) => (
          <RadioRow key={id} label={name[language]} selected={id === cityId} onPress={() => onChange(id)} />
        ))}
      </ScrollView>
    </>
  );
}

export function CityPicker({ cityId, onChange }: CityPickerProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = findCity(cityId ?? '')?.name[currentLanguage()];
  return (
    <>
      <Row
        icon="location-outline"
        label={t('accounts.area')}
        detail={chosen ?? t('accounts.chooseCity')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} scroll={false} title={t('accounts.chooseCity')} onClose={() => setOpen(false)}>
        <CityList
          cityId={cityId}
          onChange={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm } });
