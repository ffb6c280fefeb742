import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

/** Covers the whole app, an open Sheet included. `onBack` is Android's back key and the browser's Escape. */
export const TopLayer = ({ label, onBack, children }: PropsWithChildren<{ label: string; onBack: () => void }>) => (
  <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
    {children}
  </Modal>
);
