import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Topmost } from '../../platform/topmost';
import { Directed } from '../ui/Layout';

/** Shows `cover` in place of its children. Once they have been shown they stay mounted, so nothing typed is lost. */
export function Covered({ cover, children }: PropsWithChildren<{ cover: ReactNode }>) {
  const [opened, setOpened] = useState(false);
  if (!cover && !opened) setOpened(true);
  if (!opened) return cover;
  return (
    <>
      <View style={cover ? styles.hidden : styles.shown}>{children}</View>
      {cover ? (
        <Topmost>
          <Directed>{cover}</Directed>
        </Topmost>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
