import { BlurTargetView, BlurView } from 'expo-blur';
import { useId, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, radius } from '../../theme';

/** The stock drawing that stands for every hidden partner. It is never made from a photo. */
export function Silhouette({ size }: { size: number }): ReactNode {
  const drawing = useRef<View>(null);
  const light = useId();
  return (
    <View aria-hidden testID="silhouette" style={[styles.frame, { width: size, height: size }]}>
      <BlurTargetView ref={drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <LinearGradient id={light} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.pinkTint} />
            <Stop offset={1} stopColor={colors.lilac} />
          </LinearGradient>
          <Rect width={100} height={100} fill={`url(#${light})`} />
          <G fill={colors.dark} opacity={0.8}>
            <Ellipse cx={50} cy={41} rx={17} ry={20} />
            <Path d="M10 104c2-24 16-33 31-36V56h18v12c15 3 29 12 31 36z" />
          </G>
        </Svg>
      </BlurTargetView>
      <BlurView
        blurTarget={drawing}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={size / 5}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.pill, overflow: 'hidden' },
});
