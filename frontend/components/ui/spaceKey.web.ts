import type { KeyboardEvent } from 'react';
import type * as Native from './spaceKey';

export const spaceKey: typeof Native.spaceKey = (press) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
