import type { ReactNode } from 'react';

export function TermsStep(props: { onDone(): void }): ReactNode {
  return null; /* SEAM accounts */
}
