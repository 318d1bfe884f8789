import type { ReactNode } from 'react';

export function LiveLayer(): ReactNode {
  return null; /* SEAM date */
}
