import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path } from 'react-native-svg';
import { colors, gradients, radius, shadows } from '../../theme';

const VOICE = [8, 18, 34, 22, 52, 72, 40, 60, 26, 38, 16, 8];
const STARS = [
  [28, 34, 1.6],
  [120, 20, 1.2],
  [176, 40, 2],
  [330, 22, 1.2],
  [22, 222, 1.2],
  [196, 214, 1.6],
  [262, 226, 1.2],
  [326, 200, 2],
] as const;

const SHOULDERS = 'M-38 52C-38 28-22 21-8 18V6H8V18C22 21 38 28 38 52Z';
const HEAD = 'M0-29C12-29 17-20 17-9C17 4 9 13 0 13C-9 13-17 4-17-9C-17-20-12-29 0-29Z';
const LONG_HAIR =
  'M0-33C17-33 23-20 23-6C23 6 30 12 26 20C20 26-20 26-26 20C-30 12-23 6-23-6C-23-20-17-33 0-33Z';
const SHORT_HAIR = 'M-18-8C-24-22-16-34-4-33C4-38 18-33 18-25C22-22 20-13 18-8Z';
const HEART = 'M0 9C-14-1-9-11-3-9C-1-8 0-7 0-5C0-7 1-8 3-9C9-11 14-1 0 9Z';

function Speaker({ x, y, ground, hair }: { x: number; y: number; ground: string; hair: string }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      {[96, 76, 59].map((ring) => (
        <Circle key={ring} r={ring} fill={colors.onPrimary} opacity={0.08} />
      ))}
      <Circle r={46} fill={ground} stroke={colors.onPrimary} strokeWidth={4} />
      <G clipPath="url(#welcome-face)" fill={colors.primaryDeep}>
        <Path d={hair} />
        <Path d={SHOULDERS} />
        <Path d={HEAD} />
      </G>
    </G>
  );
}

/** Two silhouettes, and the voice between them. */
export function WelcomePicture(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.frame, { height: Math.min(290, Math.max(120, height - 554)) }]}>
      <LinearGradient {...gradients.hero} style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 -25 350 290" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <ClipPath id="welcome-face">
              <Circle r={44} />
            </ClipPath>
          </Defs>
          {STARS.map(([x, y, r]) => (
            <Circle key={x} cx={x} cy={y} r={r} fill={colors.onPrimary} opacity={0.6} />
          ))}
          <Speaker x={68} y={130} ground={colors.pink} hair={LONG_HAIR} />
          <Speaker x={282} y={110} ground={colors.lilac} hair={SHORT_HAIR} />
          {VOICE.map((bar, at) => {
            const x = 128 + at * 8.5;
            const middle = 125 - at * 0.9;
            return (
              <Line
                key={x}
                x1={x}
                x2={x}
                y1={middle - bar / 2}
                y2={middle + bar / 2}
                stroke={colors.onPrimary}
                strokeWidth={4.5}
                strokeLinecap="round"
              />
            );
          })}
          <Path d={HEART} transform="translate(212 68) rotate(14) scale(1.2)" fill={colors.onPrimary} />
          <Path d={HEART} transform="translate(140 176) rotate(-12) scale(0.8)" fill={colors.pink} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...shadows.glow, borderRadius: radius.sheet },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
});
