import type { Person } from '@kosher/types/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { PersonAvatar } from './Avatar';
import { Card } from './Card';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { UserText } from './Text';

interface PersonRowProps {
  person: Person;
  /** The line under the name, which is otherwise the username. */
  detail?: string;
  onPress?: () => unknown;
  /** Buttons, which drop to a line of their own when the row is narrow. */
  end?: ReactNode;
}

export function PersonRow({ person, detail = `@${person.username}`, onPress, end }: PersonRowProps) {
  const Identity = onPress ? Tap : View;
  return (
    <Card flush style={styles.card}>
      <Identity onPress={onPress} style={styles.identity}>
        <PersonAvatar person={person} />
        <View style={styles.words}>
          <UserText inline weight="bold" numberOfLines={2}>
            {person.displayName}
          </UserText>
          <UserText inline size="small" color="muted" numberOfLines={1}>
            {detail}
          </UserText>
        </View>
      </Identity>
      {end ? (
        <Inline wrap style={styles.end}>
          {end}
        </Inline>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  identity: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
  end: { padding: space.sm, maxWidth: '100%' },
});
