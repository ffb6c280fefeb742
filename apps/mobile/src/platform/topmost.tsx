import type { PropsWithChildren, ReactNode } from 'react';

/** Stands over everything while the app is hidden. On a phone, hiding a view also takes down its modals. */
export const Topmost = ({ children }: PropsWithChildren): ReactNode => children;
