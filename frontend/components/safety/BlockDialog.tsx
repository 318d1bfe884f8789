import type { ReactNode } from 'react';
import type { BlockRequest } from '@audio-dating/contracts/safety';

export function BlockDialog(props: {
  visible: boolean;
  target: BlockRequest;
  onClose(): void;
  onBlocked(): void;
}): ReactNode {
  return null; /* SEAM safety */
}
