import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_THE_LINE = /^(arrow-(back|forward|undo|redo)|chevron-(back|forward)|send|log-(in|out))/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Always decoration: whatever holds it carries the label. Arrows follow the reading direction. */
export function Icon({ name, size = 22, color = 'text' }: { name: IconName; size?: number; color?: ColorName }) {
  const { colors, direction } = useTheme();
  const mirrored = direction === 'rtl' && POINTS_ALONG_THE_LINE.test(name);
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={mirrored && MIRRORED} />;
}
