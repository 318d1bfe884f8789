import type { ReactNode } from 'react';

export function MatchesScreen(): ReactNode {
  return null; /* SEAM social */
}
