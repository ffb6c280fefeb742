import { createContext } from 'react';

/** Brings back the page that the user put off. */
export const ReopenGateContext = createContext<(() => void) | null>(null);

let codeFromReset: string | null = null;

/** Spares someone who has just reset their password from typing the code a second time. It stays in memory only. */
export const typedCode = {
  keep: (code: string | null) => void (codeFromReset = code),
  take() {
    const code = codeFromReset;
    codeFromReset = null;
    return code;
  },
};
