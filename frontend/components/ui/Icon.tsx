import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
