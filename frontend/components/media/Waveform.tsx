import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../../theme';

interface WaveformProps {
  /** Each bar's height, from 0 to 1. */
  bars: readonly number[];
  /** The share of the bars that is drawn at full strength. */
  progress?: number;
  color?: ColorName;
  height?: number;
}

export function Waveform({ bars, progress = 1, color = 'primary', height = 28 }: WaveformProps): ReactNode {
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {bars.map((bar, at) => (
        <View
          key={at}
          style={[
            styles.bar,
            { height: Math.max(3, bar * height), backgroundColor: colors[color] },
            at / bars.length >= progress && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: '1.6%', minWidth: 1.5, borderRadius: radius.pill },
  unplayed: { opacity: 0.4 },
});
