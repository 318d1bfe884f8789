import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size as sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  plain: { ink: 'text', fill: 'transparent' },
  soft: { ink: 'text', fill: 'page' },
  tint: { ink: 'primary', fill: 'primaryTint' },
  primary: { ink: 'onPrimary', fill: 'primary' },
  danger: { ink: 'dangerText', fill: 'transparent' },
  light: { ink: 'primary', fill: 'surface' },
  glass: { ink: 'onDark', fill: 'glass' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof LOOKS;
  /** The circle's diameter. */
  size?: number;
  busy?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, variant = 'plain', size = sizes.touch, busy = false, style, ...rest } = props;
  const { ink, fill } = LOOKS[variant];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }, style]}
    >
      {busy ? <Spinner color={ink} /> : <Icon name={icon} size={Math.max(22, size * 0.42)} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
