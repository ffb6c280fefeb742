import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Tap } from '../ui/Tap';
import { UserText } from '../ui/Text';
import { SummaryLine } from './SummaryLine';
import type { Summary } from './wording';

interface InsetProps extends Summary, PropsWithChildren {
  heading: string;
  onPress?: () => unknown;
}

/** Something that a message points to: a quoted message, or a coupon, broadcast or post. */
export function Inset({ heading, onPress, children, ...summary }: InsetProps) {
  const styles = useStyles();
  const Frame = onPress ? Tap : View;
  return (
    <Frame onPress={onPress} style={styles.inset}>
      {heading ? (
        <UserText inline size="tiny" weight="bold" color="accent" numberOfLines={1}>
          {heading}
        </UserText>
      ) : null}
      <SummaryLine {...summary} color="text" lines={2} />
      {children}
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  inset: {
    minHeight: TOUCH_TARGET,
    minWidth: 140,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.sheet,
  },
}));
