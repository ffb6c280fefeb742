import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { LockNotice, type NoticeProps } from '../ui/States';

/** A page that stands before the app: a notice, and under it what the user can do. */
export const GatePage = ({ children, ...notice }: PropsWithChildren<NoticeProps>) => (
  <Screen>
    <Stack style={styles.column}>
      <View>
        <LockNotice {...notice} />
      </View>
      {children}
    </Stack>
  </Screen>
);

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: 440, margin: 'auto' } });
