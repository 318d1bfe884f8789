import type { ReactNode } from 'react';
import { Chip } from '../../ui';
import { hobbyLabel } from '../HobbyChip';

export interface Picker {
  picked: string[];
  /** Adds the hobby, or removes it if it is there. */
  toggle(name: string): void;
}

export function HobbyChoice({ name, picked, toggle }: Picker & { name: string }): ReactNode {
  return (
    <Chip
      label={hobbyLabel(name)}
      spoken={name}
      selected={picked.includes(name)}
      onPress={() => toggle(name)}
    />
  );
}
