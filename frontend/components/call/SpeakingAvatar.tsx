import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SAMPLE_MS, speechLevels } from '../../services/live/speechLevels';
import { colors, radius, space } from '../../theme';
import { Icon, Text } from '../ui';

type Side = keyof typeof speechLevels;

interface SpeakingAvatarProps {
  side: Side;
  caption: string;
  /** The diameter of `children`. */
  size: number;
  muted?: boolean;
  children: ReactNode;
}

function Ring({ side, reach, strength }: { side: Side; reach: number; strength: number }): ReactNode {
  const level = useSharedValue(0);
  useEffect(() => speechLevels[side].subscribe((now) => level.set(now)), [side, level]);
  const growth = useReducedMotion() ? 0 : reach;
  const motion = useAnimatedStyle(() => ({
    opacity: withTiming(strength * (0.25 + 0.75 * level.get()), { duration: SAMPLE_MS }),
    transform: [{ scale: withTiming(1.08 + growth * level.get(), { duration: SAMPLE_MS }) }],
  }));
  return <Animated.View testID={`ring-${side}`} style={[styles.ring, motion]} />;
}

/** A round picture inside rings that swell with that side's speech. */
export function SpeakingAvatar({ side, caption, size, muted, children }: SpeakingAvatarProps): ReactNode {
  return (
    <View style={[styles.column, { gap: size * 0.18, paddingTop: size * 0.14 }]}>
      <View aria-hidden style={{ width: size, height: size }}>
        <Ring side={side} reach={0.24} strength={0.25} />
        <Ring side={side} reach={0.11} strength={0.6} />
        {children}
        {muted && (
          <View style={styles.badge}>
            <Icon name="mic-off" size={16} color="primaryDeep" />
          </View>
        )}
      </View>
      <Text variant="label" color="onDark" align="center" numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: 160, alignItems: 'center' },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.lilac },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onDark,
  },
});
