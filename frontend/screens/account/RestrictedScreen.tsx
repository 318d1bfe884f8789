import type { ReactNode } from 'react';

export function RestrictedScreen(): ReactNode {
  return null; /* SEAM safety */
}
