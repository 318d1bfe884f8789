import { ageAt } from '@audio-dating/contracts/age';
import { AGE } from '@audio-dating/contracts/limits';
import { User } from '../../models/User.ts';
import type { Context } from '../context.ts';
import { refreshListing } from '../profiles/listing.ts';
import { Refusal } from '../refusal.ts';
import { carryOver } from './formerAccounts.ts';
import { keyedHash } from './keyedHash.ts';

/** The id of the address's account, which is made on first sign-in. */
export async function accountFor(ctx: Context, email: string): Promise<string> {
  const emailHash = keyedHash(ctx, 'email', email);
  const user = await User.findOneAndUpdate(
    { authId: email },
    { $setOnInsert: { emailHash, createdAt: ctx.clock.now() } },
    { upsert: true, returnDocument: 'after' },
  )
    .orFail()
    .lean();
  await carryOver(ctx, emailHash);
  return user._id;
}

/** The first answer stands: an accepted date never changes, and a refusal is stored without the date. */
export async function setBirthDate(ctx: Context, userId: string, birthDate: string): Promise<void> {
  const age = ageAt(birthDate, ctx.clock.now());
  if (age < 0) throw new Refusal(400, 'invalid', 'That birth date is in the future.', 'birthDate');

  await User.updateOne(
    { _id: userId, birthDate: null, ageRefused: false },
    age < AGE.min ? { ageRefused: true } : { birthDate },
  );
  const user = await User.findById(userId).orFail().lean();
  if (user.ageRefused) {
    throw new Refusal(403, 'underage', `You must be ${AGE.min} or older to use Audio Dating.`, 'birthDate');
  }
  if (user.birthDate !== birthDate) {
    throw new Refusal(409, 'birth_date_set', "Your birth date is saved and can't be changed.", 'birthDate');
  }
  await refreshListing(ctx, userId);
}

export async function acceptTerms(ctx: Context, userId: string): Promise<void> {
  await User.updateOne({ _id: userId, termsAcceptedAt: null }, { termsAcceptedAt: ctx.clock.now() });
}
