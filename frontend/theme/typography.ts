import type { TextStyle } from 'react-native';
import { fonts } from './fonts';
import { textSize } from './textSize';

function face(weight: keyof typeof fonts, points: number, line: number, letterSpacing = 0): TextStyle {
  return { ...fonts[weight], fontSize: textSize(points), lineHeight: textSize(line), letterSpacing };
}

export const typography = {
  timer: { ...face('heavy', 46, 54, -1), fontVariant: ['tabular-nums'] },
  display: face('heavy', 30, 36, -0.8),
  title: face('heavy', 24, 30, -0.5),
  heading: face('heavy', 18, 24, -0.2),
  button: face('heavy', 16, 22),
  subheading: face('semibold', 16, 22),
  input: face('regular', 16, 22),
  body: face('regular', 15, 22),
  bodyStrong: face('semibold', 15, 22),
  caption: face('regular', 13, 18),
  label: face('semibold', 13, 18),
  tiny: face('semibold', 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
