import type { OwnProfile, PublicProfile } from '@audio-dating/contracts/profile';
import type { ProfileRecord } from '../../models/Profile.ts';
import type { Context } from '../context.ts';

export function toOwnProfile(profile: ProfileRecord): OwnProfile {
  throw new Error('SEAM profile');
}
/** The allow-list. The caller has already checked access. */
export function toPublicProfile(profile: ProfileRecord, viewerHobbyKeys: string[], now: Date): PublicProfile {
  throw new Error('SEAM profile');
}
/** The subject's profile, or null unless `canSee`. */
export async function profileFor(
  ctx: Context,
  viewerId: string,
  subjectId: string,
): Promise<PublicProfile | null> {
  throw new Error('SEAM profile');
}
