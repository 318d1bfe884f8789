import type { ReactNode } from 'react';

export function ChatLayer(): ReactNode {
  return null; /* SEAM social */
}
