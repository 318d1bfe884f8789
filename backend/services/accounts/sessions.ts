import type { AccountStatus } from '@audio-dating/contracts/account';
import type { Caller, Context } from '../context.ts';

/** Who a token belongs to, or a 401 refusal. */
export async function authenticate(
  ctx: Context,
  token: unknown,
): Promise<Caller & { status: AccountStatus; staff: boolean }> {
  throw new Error('SEAM accounts');
}
/** Ends every sign-in session of the member and closes their sockets. */
export async function revokeSessions(ctx: Context, userId: string): Promise<void> {
  throw new Error('SEAM accounts');
}
/** A token for a new sign-in session. */
export async function openSession(ctx: Context, userId: string): Promise<string> {
  throw new Error('SEAM accounts');
}
