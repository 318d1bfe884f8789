import type { ReactNode } from 'react';

export function PromptsStep(props: { onDone(): void }): ReactNode {
  return null; /* SEAM profile */
}
