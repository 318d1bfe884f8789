import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsentRecording } from '../../hooks/chat/useUnsent';
import { useOnline } from '../../hooks/useOnline';
import { discardMessage, retryMessage } from '../../services/chat/outbox';
import type { UnsentMessage } from '../../store/outbox';
import { VoicePlayer } from '../media/VoicePlayer';
import { Button, Text } from '../ui';
import { Bubble } from './Bubble';

function UnsentRecording({ fileId, durationSec }: { fileId: string; durationSec: number }): ReactNode {
  const file = useUnsentRecording(fileId);
  if (!file) return <Text color="onPrimary">Voice message</Text>;
  return (
    <VoicePlayer
      key={fileId}
      file={file}
      durationSec={durationSec}
      label="your unsent voice message"
      tone="onPrimary"
    />
  );
}

function Progress({ message }: { message: UnsentMessage }): ReactNode {
  const online = useOnline();
  if (!message.refusal) {
    return (
      <Text variant="tiny" color="secondary">
        {online ? 'Sending…' : "Queued. It will send when you're back online."}
      </Text>
    );
  }
  return (
    <>
      <Text role="alert" variant="label" color="dangerText" align="right">
        Not sent. {message.refusal}
      </Text>
      <View style={styles.actions}>
        <Button compact variant="link" label="Try again" onPress={() => void retryMessage(message)} />
        <Button compact variant="dangerLink" label="Delete" onPress={() => void discardMessage(message)} />
      </View>
    </>
  );
}

/** A message in the outbox: on its way, waiting for the network, or refused. */
export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  return (
    <Bubble mine caption={<Progress message={message} />}>
      {message.type === 'text' ? (
        message.text
      ) : (
        <UnsentRecording fileId={message.fileId} durationSec={message.durationSec} />
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
