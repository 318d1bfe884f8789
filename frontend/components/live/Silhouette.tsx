import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { colors, radius } from '../../theme';

/** The stock drawing that stands for every hidden partner. It is never made from a photo. */
export function Silhouette({ size }: { size: number }): ReactNode {
  const drawing = useRef<View>(null);
  return (
    <View aria-hidden testID="silhouette" style={[styles.frame, { width: size, height: size }]}>
      <BlurTargetView ref={drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Rect width={100} height={100} fill={colors.pink} />
          <Ellipse cx={50} cy={41} rx={17} ry={20} fill={colors.primaryDeep} />
          <Path d="M10 104c2-24 16-33 31-36V56h18v12c15 3 29 12 31 36z" fill={colors.primaryDeep} />
        </Svg>
      </BlurTargetView>
      <BlurView
        blurTarget={drawing}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={size / 6}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.pill, overflow: 'hidden' },
});
