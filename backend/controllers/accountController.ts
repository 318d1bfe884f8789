import type { Me } from '@audio-dating/contracts/account';
import { birthDateSchema, noFieldsSchema } from '@audio-dating/contracts/accountSchemas';
import { acceptTerms, setBirthDate } from '../services/accounts/accounts.ts';
import { meFor } from '../services/accounts/me.ts';
import { parse } from '../services/refusal.ts';
import type { MemberCall } from './controller.ts';

export function getMe({ ctx, userId }: MemberCall): Promise<Me> {
  return meFor(ctx, userId);
}

export async function putBirthDate({ ctx, req, userId }: MemberCall): Promise<Me> {
  await setBirthDate(ctx, userId, parse(birthDateSchema, req.body).birthDate);
  return meFor(ctx, userId);
}

export async function putTerms({ ctx, req, userId }: MemberCall): Promise<Me> {
  parse(noFieldsSchema, req.body);
  await acceptTerms(ctx, userId);
  return meFor(ctx, userId);
}
