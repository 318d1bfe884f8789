import type { ReactNode } from 'react';
import { useMicrophonePermission } from '../../hooks/media/useMicrophonePermission';
import { MicrophoneDenied } from '../media/MicrophoneDenied';
import { Button, Sheet } from '../ui';
import { DateFacts } from './DateFacts';
import { MicrophoneCheck } from './MicrophoneCheck';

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
          <DateFacts />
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
