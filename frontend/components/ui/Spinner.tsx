import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '../../theme';

interface SpinnerProps {
  /** Leave it out where the text beside the spinner says what is going on. */
  label?: string;
  color?: ColorName;
  large?: boolean;
}

export function Spinner({ label, color = 'primary', large = false }: SpinnerProps): ReactNode {
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={colors[color]}
      size={large ? 'large' : 'small'}
    />
  );
}
