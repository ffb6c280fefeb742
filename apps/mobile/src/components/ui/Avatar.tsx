import type { Person } from '@kosher/types/users';
import { use, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ContributionsContext } from '../../contributions';
import { radius } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Text } from './Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

function Avatar({ name, url, size = 48 }: { name: string; url?: string; size?: number }) {
  const styles = useStyles();
  const [brokenUrl, setBrokenUrl] = useState<string>();
  return (
    <View aria-hidden testID="avatar" style={[styles.disc, { width: size, height: size }]}>
      <Text center weight="bold" color="accent" maxScale={1} style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}>
        {initialsOf(name)}
      </Text>
      {url && url !== brokenUrl ? (
        <Image source={{ uri: url }} onError={() => setBrokenUrl(url)} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const noPicture = () => undefined;

export function PersonAvatar({ person, size }: { person: Pick<Person, 'displayName' | 'avatarKey'>; size?: number }) {
  const useAvatarUrl = use(ContributionsContext).find((area) => area.useAvatarUrl)?.useAvatarUrl ?? noPicture;
  return <Avatar name={person.displayName} url={useAvatarUrl(person.avatarKey)} size={size} />;
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentGlow,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
}));
