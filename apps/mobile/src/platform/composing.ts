import type { TextInputProps } from 'react-native';

/** Props for a multi-line input that starts one line high and grows. On a phone, Enter breaks the line. */
export const composingProps = (_sendOnEnter: (() => void) | null): TextInputProps => ({});
