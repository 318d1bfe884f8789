import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, gradients, space } from '../../theme';
import { MARK } from '../../theme/mark';
import { Text } from './Text';

export function Logo(): ReactNode {
  return (
    <View style={styles.logo}>
      <LinearGradient {...gradients.hero} aria-hidden style={styles.tile}>
        <Svg width={22} height={22} viewBox="0 0 100 100">
          {MARK.bars.map(([x, top, bottom]) => (
            <Line
              key={x}
              x1={x}
              x2={x}
              y1={top}
              y2={bottom}
              stroke={colors.onPrimary}
              strokeWidth={MARK.stroke}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </LinearGradient>
      <Text variant="heading" style={styles.name}>
        Audio Dating
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  name: { flexShrink: 1 },
});
