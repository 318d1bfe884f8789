import type { ReactNode } from 'react';

export function SafetyLayer(): ReactNode {
  return null; /* SEAM safety */
}
