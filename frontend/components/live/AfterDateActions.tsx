import type { ReactNode } from 'react';
import { useJustAppeared } from '../../hooks/live/useJustAppeared';
import { useLive } from '../../hooks/live/useLive';
import { useLiveAction } from '../../hooks/live/useLiveAction';
import { live } from '../../services/live/liveClient';
import { Button, type ButtonVariant } from '../ui';
import { ButtonRow } from './ButtonRow';

interface AfterDateActionsProps {
  looks: { pause: ButtonVariant; next: ButtonVariant };
}

export function AfterDateActions({ looks }: AfterDateActionsProps): ReactNode {
  const connected = useLive((view) => view.connected);
  const nextDate = useLiveAction(() => live.join());
  const tooSoon = useJustAppeared();
  return (
    <ButtonRow>
      <Button
        variant={looks.pause}
        label="Take a break"
        disabled={tooSoon}
        onPress={() => live.takeBreak()}
      />
      <Button variant={looks.next} label="Next date" disabled={tooSoon || !connected} {...nextDate} />
    </ButtonRow>
  );
}
