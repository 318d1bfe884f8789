import type { ReactNode } from 'react';

export function WhatMattersStep(props: { onDone(): void }): ReactNode {
  return null; /* SEAM profile */
}
