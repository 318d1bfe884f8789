import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { Waveform } from './Waveform';

/** Tallest in the middle, and uneven so that it reads as a voice. */
const SHAPE = Array.from(
  { length: 31 },
  (_, at) => Math.sin((Math.PI * (at + 1)) / 32) * (at % 2 ? 1 : 0.62),
);

/** How loud the microphone is, from 0 to 1. */
export function LevelMeter({ level, color }: { level: number; color?: ColorName }): ReactNode {
  return (
    <View
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={styles.meter}
    >
      <Waveform bars={SHAPE.map((bar) => bar * level)} color={color} height={40} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { width: 220, maxWidth: '100%', alignSelf: 'center' } });
