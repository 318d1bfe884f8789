import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../../theme';

export function CallBackdrop(): ReactNode {
  return (
    <LinearGradient {...gradients.call} style={styles.ground}>
      <View style={styles.veil} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, backgroundColor: colors.dark, pointerEvents: 'none' },
  veil: { flex: 1, backgroundColor: colors.veil },
});
