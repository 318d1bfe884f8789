import { verifiedSchema } from '@audio-dating/contracts/accountSchemas';
import { idSchema } from '@audio-dating/contracts/text';
import { setVerified } from '../services/accounts/verification.ts';
import { parse } from '../services/refusal.ts';
import type { MemberCall } from './controller.ts';

export async function putVerified({ ctx, req }: MemberCall): Promise<{ verified: boolean }> {
  const { verified } = parse(verifiedSchema, req.body);
  await setVerified(ctx, parse(idSchema.label('id'), req.params.id), verified);
  return { verified };
}
