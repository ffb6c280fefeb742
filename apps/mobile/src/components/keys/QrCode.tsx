import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';
import { useTheme } from '../../themes/theme';

const SIZE = 200;
const QUIET_MODULES = 4;

function outline(text: string) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const square = (at: number) => `M${(at % side) + QUIET_MODULES} ${Math.floor(at / side) + QUIET_MODULES}h1v1h-1z`;
  return { path: Array.from(modules, (dark, at) => (dark ? square(at) : '')).join(''), side: side + 2 * QUIET_MODULES };
}

/** Black on white in both schemes, which is what cameras read. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { colors } = useTheme();
  const { path, side } = useMemo(() => outline(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={colors.onMedia} />
        <Path d={path} fill={colors.media} />
      </Svg>
    </View>
  );
}
