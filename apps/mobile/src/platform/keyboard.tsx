import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

const FILL = { flex: 1 };

export const InputRoot = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView style={FILL}>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

/** Fills the window, less the part that the keyboard covers. */
export const AboveKeyboard = ({ children }: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={FILL}>
    {children}
  </KeyboardAvoidingView>
);
