import type { KeyboardEvent } from 'react';

export const composingProps = (sendOnEnter: (() => void) | null) => ({
  rows: 1,
  dataSet: { ringed: true },
  style: { fieldSizing: 'content' },
  onKeyPress(event: KeyboardEvent) {
    if (!sendOnEnter || event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    sendOnEnter();
  },
});
