import type { PublicProfile } from '@audio-dating/contracts/profile';
import { profilePatchSchema } from '@audio-dating/contracts/profileSchemas';
import { idSchema } from '@audio-dating/contracts/text';
import { updateProfile } from '../services/profiles/updateProfile.ts';
import { profileFor } from '../services/profiles/views.ts';
import { notFound, parse } from '../services/refusal.ts';
import type { MemberCall } from './controller.ts';

export async function patchProfile({ ctx, req, userId }: MemberCall): Promise<void> {
  await updateProfile(ctx, userId, parse(profilePatchSchema, req.body));
}

export async function getProfile({ ctx, req, userId }: MemberCall): Promise<PublicProfile> {
  const profile = await profileFor(ctx, userId, parse(idSchema.label('id'), req.params.id));
  if (!profile) throw notFound('profile');
  return profile;
}
