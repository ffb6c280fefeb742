import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Card';
import { Chips, type ChipsProps } from '../../components/ui/Chips';
import { Stack } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { usePreferences } from '../../hooks/preferences';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { TEXT_SCALES, THEME_CHOICES } from '../../store/preferences';

function Choice<Value>(props: ChipsProps<Value>) {
  return (
    <Stack gap="sm">
      <Text aria-hidden weight="medium">
        {props.label}
      </Text>
      <Chips {...props} />
    </Stack>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const { change, ...current } = usePreferences();
  return (
    <Section padded title={t('accounts.display')}>
      <Choice
        label={t('accounts.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={current.language}
        onChange={(language) => change({ language })}
      />
      <Choice
        label={t('accounts.theme')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`accounts.${value}`) }))}
        value={current.theme}
        onChange={(theme) => change({ theme })}
      />
      <Choice
        label={t('accounts.textSize')}
        options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
        value={current.textScale}
        onChange={(textScale) => change({ textScale })}
      />
    </Section>
  );
}
