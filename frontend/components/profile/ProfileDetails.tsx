import type { ReactNode } from 'react';
import type { PublicProfile } from '@audio-dating/contracts/profile';

export function ProfileDetails(props: {
  profile: PublicProfile;
  /** Replaces the standard hero, as Reveal does. */ hero?: ReactNode;
}): ReactNode {
  return null; /* SEAM profile */
}
