import type { ReactNode } from 'react';
import { useElapsed } from '../../hooks/useElapsed';
import { Banner } from '../ui';

const SLOW_MS = 4000;

interface SlowCallProps {
  call: { isPending: boolean; submittedAt: number };
  onRetry(): void;
}

/** Offers a retry once a call has been on its way for a while. */
export function SlowCall({ call, onRetry }: SlowCallProps): ReactNode {
  const slow = useElapsed(call.submittedAt, SLOW_MS);
  if (!call.isPending || !slow) return null;
  return (
    <Banner
      icon="time-outline"
      message="This is taking longer than usual."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
