import type { ReactNode } from 'react';

export function HobbiesStep(props: { onDone(): void }): ReactNode {
  return null; /* SEAM profile */
}
