import type { ReactNode } from 'react';
import type { ReportRequest } from '@audio-dating/contracts/safety';

export function ReportSheet(props: {
  visible: boolean;
  target: Pick<ReportRequest, 'context' | 'contextId' | 'reportedId'>;
  onClose(): void;
  onSubmitted(): void;
  /** Room left uncovered at the bottom of the screen, for Leave. */ bottomInset?: number;
}): ReactNode {
  return null; /* SEAM safety */
}
