import type { ReactNode } from 'react';
import { useLiveAction } from '../../hooks/live/useLiveAction';
import { live } from '../../services/live/liveClient';
import { Button } from '../ui';

export function ContinueHere(): ReactNode {
  const action = useLiveAction(() => live.continueHere());
  return <Button compact variant="light" label="Continue here" {...action} />;
}
