import type { Missing } from '@audio-dating/contracts/account';
import type { ProfileRecord } from '../../models/Profile.ts';
import type { UserRecord } from '../../models/User.ts';
import type { Context } from '../context.ts';

export function missingFor(user: UserRecord, profile: ProfileRecord | null): Missing[] {
  throw new Error('SEAM profile');
}
/** Brings `Profile.listed` and `birthDate` up to date. Call it after any change to the account or profile. */
export async function refreshListing(ctx: Context, userId: string): Promise<void> {
  throw new Error('SEAM profile');
}
