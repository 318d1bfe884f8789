import type { PublicProfile } from '@audio-dating/contracts/profile';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { colors, radius, shadows } from '../../theme';
import { useCompact } from '../../hooks/useCompact';
import { OwnAvatar } from '../live/OwnAvatar';
import { Icon } from '../ui';
import { PartnerAvatar } from './PartnerAvatar';

const APART = 70;

/** The two portraits meet and a heart lands between them. Reanimated skips this under reduced motion. */
export function MatchedPair({ profile }: { profile: PublicProfile }): ReactNode {
  const size = useCompact() ? 108 : 148;
  const apart = useSharedValue(APART);
  const landed = useSharedValue(0);
  useEffect(() => {
    apart.set(withSpring(0, { duration: 500, dampingRatio: 0.6 }));
    landed.set(withDelay(300, withSpring(1, { duration: 450, dampingRatio: 0.45 })));
  }, [apart, landed]);

  const left = useAnimatedStyle(() => ({ transform: [{ translateX: -apart.get() }] }));
  const right = useAnimatedStyle(() => ({ transform: [{ translateX: apart.get() }] }));
  const heart = useAnimatedStyle(() => ({ transform: [{ scale: landed.get() }] }));

  return (
    <View aria-hidden style={styles.pair}>
      <Animated.View style={[styles.portrait, left]}>
        <PartnerAvatar profile={profile} size={size} />
      </Animated.View>
      <Animated.View style={[styles.portrait, right]}>
        <OwnAvatar size={size} />
      </Animated.View>
      <Animated.View style={[styles.heart, heart]}>
        <Icon name="heart" size={28} color="rose" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center' },
  portrait: { marginHorizontal: -12, borderWidth: 4, borderColor: colors.onDark, borderRadius: radius.pill },
  heart: {
    ...shadows.raised,
    position: 'absolute',
    bottom: -10,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
