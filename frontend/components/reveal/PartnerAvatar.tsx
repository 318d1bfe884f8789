import type { PublicProfile } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { Avatar } from '../media/Avatar';

/** Starts from the tiny photo that came with the profile, so it is never empty on a slow network. */
export function PartnerAvatar({ profile, size }: { profile: PublicProfile; size: number }): ReactNode {
  return (
    <Avatar
      mediaKey={profile.photoKeys[0] ?? null}
      preview={profile.photoPreview}
      name={profile.firstName}
      size={size}
    />
  );
}
