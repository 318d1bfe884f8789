import type { ReactNode } from 'react';

export function VerificationStep(props: { onDone(): void }): ReactNode {
  return null; /* SEAM accounts */
}
