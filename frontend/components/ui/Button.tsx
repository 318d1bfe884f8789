import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, gradients, radius, size, space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
  gradient?: 'button' | 'leave';
}

const LOOKS = {
  gradient: { text: 'onPrimary', fill: 'primary', gradient: 'button' },
  primary: { text: 'onPrimary', fill: 'primary' },
  tint: { text: 'primary', fill: 'primaryTint' },
  outline: { text: 'primary', fill: 'surface', border: 'primary' },
  neutral: { text: 'text', fill: 'surface', border: 'controlBorder' },
  link: { text: 'primary' },
  danger: { text: 'onPrimary', fill: 'danger' },
  dangerLink: { text: 'dangerText' },
  light: { text: 'primary', fill: 'surface' },
  glass: { text: 'onDark', fill: 'glass', border: 'glassBorder' },
  linkOnDark: { text: 'onDark' },
  leave: { text: 'onPrimary', fill: 'rose', gradient: 'leave' },
} satisfies Record<string, Look>;

export type ButtonVariant = keyof typeof LOOKS;

export interface ButtonProps extends Omit<TappableProps, 'children' | 'role' | 'checked'> {
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
}

/** A filled, outlined or bare button. `light`, `glass`, `linkOnDark` and `leave` are for dark grounds. */
export function Button(props: ButtonProps): ReactNode {
  const { variant = 'primary', icon, busy = false, compact = false, onPress, style, ...rest } = props;
  const { text, fill = 'transparent', border, gradient }: Look = LOOKS[variant];
  const paint: ViewStyle = {
    backgroundColor: colors[fill],
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
  };
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, compact && styles.compact, paint, style]}
    >
      {gradient && <LinearGradient {...gradients[gradient]} style={StyleSheet.absoluteFill} />}
      {busy ? <Spinner color={text} /> : icon && <Icon name={icon} size={20} color={text} />}
      <Text variant={compact ? 'bodyStrong' : 'button'} color={text} align="center" style={styles.label}>
        {rest.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
