import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { Avatar } from '../media/Avatar';

export function OwnAvatar({ size }: { size: number }): ReactNode {
  const { profile } = useMe();
  return <Avatar mediaKey={profile?.photoKeys[0] ?? null} name={profile?.firstName ?? 'You'} size={size} />;
}
