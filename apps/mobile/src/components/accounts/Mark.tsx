import { View } from 'react-native';
import { radius } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Icon } from '../ui/Icon';

export function Mark() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <Icon name="chatbubble" size={44} color="accent" />
      <View style={styles.flame}>
        <Icon name="flame" size={22} color="page" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  halo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentGlow,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 44px ${colors.accentGlow}`,
  },
  flame: { position: 'absolute' },
}));
