import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { directionOfText } from '../../i18n/languages';
import { startEdge, writingProps } from '../../platform/appearance';
import type { ColorName } from '../../themes/palettes';
import { fonts, typeSizes } from '../../themes/scales';
import { useTheme } from '../../themes/theme';

const LINE_HEIGHT = 1.4;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeSizes;
  weight?: keyof typeof fonts;
  color?: ColorName;
  center?: boolean;
  /** Caps the user's text size, for labels that have no room to grow. */
  maxScale?: number;
}

/** The app's own words, which read in the app's direction. */
export function Text(props: TextProps) {
  const { size = 'body', weight = 'regular', color = 'text', center, maxScale, style, ...rest } = props;
  const { colors, direction, textScale } = useTheme();
  const scale = Math.min(textScale, maxScale ?? textScale);
  const fontSize = typeSizes[size] * scale;
  return (
    <NativeText
      {...writingProps(direction)}
      maxFontSizeMultiplier={maxScale && maxScale / scale}
      {...rest}
      style={[
        {
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT),
          fontFamily: fonts[weight],
          color: colors[color],
          writingDirection: direction,
          textAlign: center ? 'center' : startEdge(direction, direction),
        },
        style,
      ]}
    />
  );
}

interface UserTextProps extends TextProps {
  children: string;
  /** For names and previews in rows: keeps the order of the words, but lines up with the app's other text. */
  inline?: boolean;
}

/** What a person wrote, which keeps its own direction in either language. */
export function UserText({ inline, style, ...props }: UserTextProps) {
  const { direction } = useTheme();
  const own = directionOfText(props.children) ?? 'ltr';
  const edge = inline || !directionOfText(props.children) ? direction : own;
  const textAlign = props.center ? 'center' : startEdge(edge, direction);
  return <Text {...writingProps(own)} {...props} style={[{ writingDirection: own, textAlign }, style]} />;
}
