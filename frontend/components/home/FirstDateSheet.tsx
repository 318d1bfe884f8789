import type { ReactNode } from 'react';
import { useMicrophonePermission } from '../../hooks/media/useMicrophonePermission';
import { MicrophoneDenied } from '../media/MicrophoneDenied';
import { type Point, PointList } from '../lists/PointList';
import { Button, Sheet } from '../ui';
import { MicrophoneCheck } from './MicrophoneCheck';

const FACTS: Point[] = [
  {
    icon: 'timer-outline',
    text: 'Three minutes, voice only',
    detail: 'Leave at any time, with one tap.',
  },
  { icon: 'eye-off-outline', text: 'Profiles are hidden', detail: 'No names or photos while you talk.' },
  {
    icon: 'sparkles-outline',
    text: 'Then both are shown',
    detail: 'Even if you leave. A report keeps yours hidden.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'Nothing is recorded',
    detail: 'What you say is heard once, by your date.',
  },
];

interface FirstDateSheetProps {
  onClose(): void;
  /** Leave it out where the sheet only explains. */
  onReady?(): void;
}

function OpenSheet({ onClose, onReady }: FirstDateSheetProps): ReactNode {
  const { allowed, askAgain } = useMicrophonePermission();
  const ready = onReady && allowed !== false && (
    <Button variant="gradient" label="I'm ready" disabled={!allowed} onPress={onReady} />
  );
  return (
    <Sheet visible title="Before your date" onClose={onClose} footer={ready}>
      {allowed === false ? (
        <MicrophoneDenied onRetry={askAgain} />
      ) : (
        <>
          <PointList points={FACTS} />
          <MicrophoneCheck allowed={allowed === true} />
        </>
      )}
    </Sheet>
  );
}

/** What will happen on a blind date, and a microphone check. The microphone is used only while it is open. */
export function FirstDateSheet({ visible, ...props }: FirstDateSheetProps & { visible: boolean }): ReactNode {
  return visible && <OpenSheet {...props} />;
}
