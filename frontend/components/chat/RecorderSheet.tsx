import { VOICE } from '@audio-dating/contracts/limits';
import { type ReactNode, useState } from 'react';
import { queueVoice } from '../../services/chat/outbox';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { Banner, Button, Sheet } from '../ui';
import { warnUnlessStored } from './warnUnlessStored';

interface RecorderSheetProps {
  matchId: string;
  visible: boolean;
  onClose(): void;
}

export function RecorderSheet({ matchId, visible, onClose }: RecorderSheetProps): ReactNode {
  const [recorded, setRecorded] = useState(false);
  const [asking, setAsking] = useState(false);

  function close(): void {
    setAsking(false);
    setRecorded(false);
    onClose();
  }

  const question = (
    <>
      <Banner tone="warning" message="This recording hasn't been sent." />
      <Button variant="danger" label="Discard recording" onPress={close} />
      <Button variant="link" label="Keep it" onPress={() => setAsking(false)} />
    </>
  );
  return (
    <Sheet
      visible={visible}
      title="Voice message"
      onClose={() => (recorded ? setAsking(true) : close())}
      footer={asking && question}
    >
      <VoiceRecorder
        maxSec={VOICE.messageMaxSec}
        saveLabel="Send voice message"
        onDirtyChange={setRecorded}
        onSave={(recording) => queueVoice(matchId, recording).then(warnUnlessStored).then(close)}
      />
    </Sheet>
  );
}
