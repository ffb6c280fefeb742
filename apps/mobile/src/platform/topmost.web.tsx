import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

/** In a browser an open modal outlives its hidden parent, so only a later modal covers it. */
export const Topmost = ({ children }: PropsWithChildren) => <Modal>{children}</Modal>;
