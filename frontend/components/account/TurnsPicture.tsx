import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { colors, radius, space } from '../../theme';

/** `turn` is -1, 0 or 1: the features slide across the head, and the nose points the same way. */
function Head({ turn }: { turn: number }): ReactNode {
  const shift = turn * 10;
  return (
    <G
      transform={`translate(${140 + turn * 92} 46)`}
      stroke={colors.primary}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      <Ellipse rx={32} ry={40} fill={colors.surface} />
      {[-11, 11].map((eye) => (
        <Circle key={eye} cx={shift + eye} cy={-9} r={1.5} />
      ))}
      <Path d={`M${shift} -3 l${turn * 6} 10 H${shift} M${shift - 9} 17 q9 8 18 0`} />
    </G>
  );
}

/** A head turned left, straight ahead and turned right. */
export function TurnsPicture(): ReactNode {
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height={92} viewBox="0 0 280 92">
        {[-1, 0, 1].map((turn) => (
          <Head key={turn} turn={turn} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { paddingVertical: space.xl, borderRadius: radius.hero, backgroundColor: colors.primaryTint },
});
