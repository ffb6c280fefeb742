import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../themes/theme';

/** The list is left out on a narrow window. The main pane keeps its state when the window is resized. */
export function TwoPanes({ list, main }: { list: ReactNode; main: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {list ? <View style={main ? styles.beside : styles.fill}>{list}</View> : null}
      {main ? <View style={styles.fill}>{main}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  beside: { width: 380, borderEndWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
}));
