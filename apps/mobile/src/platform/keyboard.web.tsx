import type { PropsWithChildren } from 'react';

// Browsers resize the page for the keyboard themselves.
export const InputRoot = ({ children }: PropsWithChildren) => children;
export const AboveKeyboard = ({ children }: PropsWithChildren) => children;
