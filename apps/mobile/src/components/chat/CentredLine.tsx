import { View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { SummaryLine } from './SummaryLine';
import type { Summary } from './wording';

/** What happened in a chat without being said: a new day, a call, a changed timer. */
export function CentredLine({ accent, ...summary }: Summary & { accent?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={styles.pill}>
        <SummaryLine {...summary} color={accent ? 'accent' : 'muted'} lines={0} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { alignItems: 'center', paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.xs },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sheet,
  },
}));
