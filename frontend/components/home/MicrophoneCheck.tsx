import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/live/useAnnouncement';
import { useMicrophoneLevel } from '../../hooks/media/useMicrophoneLevel';
import { colors, radius, space } from '../../theme';
import { LevelMeter } from '../media/LevelMeter';
import { Text } from '../ui';

const HEARD_LEVEL = 0.3;

/** A level meter that says when it has heard the member. The microphone must already be allowed. */
export function MicrophoneCheck({ allowed }: { allowed: boolean }): ReactNode {
  const level = useMicrophoneLevel(allowed);
  const [heard, setHeard] = useState(false);
  if (!heard && level >= HEARD_LEVEL) setHeard(true);

  const prompt = allowed ? 'Say hello to check your microphone' : 'Allow the microphone to check it';
  const status = heard ? 'Your microphone works' : prompt;
  useAnnouncement(status);
  return (
    <View style={[styles.check, heard && styles.heard]}>
      <LevelMeter level={level} color={heard ? 'success' : 'primary'} />
      <Text role="status" variant="label" color={heard ? 'success' : 'primaryDeep'} align="center">
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.xs, padding: space.md, borderRadius: radius.card, backgroundColor: colors.primaryWash },
  heard: { backgroundColor: colors.successTint },
});
