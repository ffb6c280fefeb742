import type { Person } from '@kosher/types/users';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { PersonAvatar } from '../ui/Avatar';
import { Tap } from '../ui/Tap';
import { Text, UserText } from '../ui/Text';

interface BylineProps {
  author: Person;
  detail: string;
  onPress: () => unknown;
}

/** Takes the room that its row leaves. */
export const Byline = ({ author, detail, onPress }: BylineProps) => (
  <Tap role="link" onPress={onPress} style={styles.byline}>
    <PersonAvatar person={author} size={40} />
    <View style={styles.words}>
      <UserText inline weight="bold" numberOfLines={1}>
        {author.displayName}
      </UserText>
      <Text size="tiny" color="muted">
        {detail}
      </Text>
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
