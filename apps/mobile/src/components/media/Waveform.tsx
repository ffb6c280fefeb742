import { WAVEFORM_BARS } from '@kosher/types/attachments';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { TOUCH_TARGET } from '../../themes/scales';
import { useTheme } from '../../themes/theme';

interface WaveformProps {
  /** From 0 to 100. Missing bars are drawn flat. */
  levels?: number[];
  /** How many bars have been played. */
  lit: number;
  color: ColorName;
}

/** Time runs from the left in both languages, as it does in every player. */
export const Waveform = memo(function Waveform({ levels = [], lit, color }: WaveformProps) {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={[styles.bars, { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' }]}>
      {Array.from({ length: WAVEFORM_BARS }, (_, bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            { height: 3 + (levels[bar] ?? 0) / 4, backgroundColor: colors[color], opacity: bar < lit ? 1 : 0.45 },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'none' },
  bar: { width: `${60 / WAVEFORM_BARS}%`, borderRadius: 2 },
});
