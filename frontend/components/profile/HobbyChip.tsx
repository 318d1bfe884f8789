import { findHobby } from '@audio-dating/contracts/hobbies';
import type { ReactNode } from 'react';
import { Chip } from '../ui';

const OWN_HOBBY_ICON = '✨';

export function hobbyLabel(name: string): string {
  return `${findHobby(name)?.icon ?? OWN_HOBBY_ICON} ${name}`;
}

/** A hobby with its icon, highlighted if the viewer has it too. */
export function HobbyChip({ name, shared = false }: { name: string; shared?: boolean }): ReactNode {
  return <Chip label={hobbyLabel(name)} tone={shared ? 'solid' : 'plain'} />;
}
