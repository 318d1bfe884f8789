import type { ReactNode } from 'react';

export function PasskeySignIn(): ReactNode {
  return null; /* SEAM accounts */
}
