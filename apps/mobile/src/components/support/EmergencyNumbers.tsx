import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Inline, Stack } from '../ui/Layout';
import { Note } from '../ui/States';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const SERVICES = [
  ['101', 'ambulance'],
  ['100', 'police'],
  ['102', 'fire'],
] as const;

export function EmergencyNumbers() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [undialled, setUndialled] = useState<string>();
  return (
    <Stack gap="sm">
      <Text weight="bold">{t('support.callFirst')}</Text>
      <Inline wrap align="stretch">
        {SERVICES.map(([number, service]) => (
          <Tap key={number} style={styles.number} onPress={() => openURL(`tel:${number}`).catch(() => setUndialled(number))}>
            <Text center size="heading" weight="bold" color="onMedia">
              {number}
            </Text>
            <Text center size="small" color="onMedia">
              {t(`support.${service}`)}
            </Text>
          </Tap>
        ))}
      </Inline>
      {undialled && <Note tone="danger" text={t('support.noDialer', { number: undialled })} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  number: { flexGrow: 1, minWidth: 88, padding: space.sm, borderRadius: radius.md, backgroundColor: colors.dangerFill },
}));
