import type { ReactNode } from 'react';

export function AudioRoomScreen(): ReactNode {
  return null; /* SEAM social */
}
