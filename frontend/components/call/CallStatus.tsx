import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/live/useLive';
import { useSecondsUntil } from '../../hooks/live/useServerSeconds';
import { live } from '../../services/live/liveClient';
import { space } from '../../theme';
import { Button, Text, type IconName } from '../ui';
import { callTrouble } from './callTrouble';
import { ContinueHere } from './ContinueHere';
import { StatusPill } from './StatusPill';

function SecondsLeft({ until }: { until: string }): ReactNode {
  const seconds = useSecondsUntil(until);
  return (
    <Text variant="label" color="warningText" style={styles.seconds}>
      {seconds > 0 ? `${seconds} s` : 'Still trying'}
    </Text>
  );
}

/** Says `text` while all is well, and otherwise what is wrong and how to mend it. */
export function CallStatus({ icon = 'radio', text }: { icon?: IconName; text: string }): ReactNode {
  const view = useLive((all) => all);
  const { until, ...pill } = callTrouble(view) ?? { icon, text };
  return (
    <View style={styles.status}>
      <StatusPill {...pill}>{until ? <SecondsLeft until={until} /> : null}</StatusPill>
      {view.state?.seat === 'elsewhere' && <ContinueHere />}
      {view.microphoneFailed && (
        <Button
          compact
          variant="light"
          label="Try the microphone again"
          onPress={() => live.retryMicrophone()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm },
  seconds: { fontVariant: ['tabular-nums'] },
});
