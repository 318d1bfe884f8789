import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radius } from '../../theme';

const RIPPLE_MS = 2400;
const RIPPLES = [0, 1, 2];

const SPREAD = {
  from: { opacity: 0.45, transform: [{ scale: 0.35 }] },
  to: { opacity: 0, transform: [{ scale: 1 }] },
};

/** Rings that spread from `children` while `searching`, and rest otherwise. */
export function Ripples(props: { size: number; searching: boolean; children: ReactNode }): ReactNode {
  const { size, searching, children } = props;
  const moving = !useReducedMotion() && searching;
  return (
    <View aria-hidden style={[styles.pond, { width: size, height: size }]}>
      {RIPPLES.map((index) =>
        moving ? (
          <Animated.View
            key={`moving-${index}`}
            style={[
              styles.ripple,
              {
                animationName: SPREAD,
                animationDuration: RIPPLE_MS,
                animationDelay: (-index * RIPPLE_MS) / RIPPLES.length,
                animationIterationCount: 'infinite',
                animationTimingFunction: 'linear',
              },
            ]}
          />
        ) : (
          <View
            key={index}
            style={[styles.ripple, { opacity: 0.08, transform: [{ scale: 1 - index * 0.22 }] }]}
          />
        ),
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pond: { alignItems: 'center', justifyContent: 'center' },
  ripple: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.lilac },
});
