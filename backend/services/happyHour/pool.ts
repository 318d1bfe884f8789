import { DATE } from '@audio-dating/contracts/limits';
import { BlindDate } from '../../models/BlindDate.ts';
import { Block } from '../../models/Block.ts';
import { Match } from '../../models/Match.ts';
import { Profile } from '../../models/Profile.ts';
import { Report } from '../../models/Report.ts';
import { secondsAfter } from '../live/callRules.ts';
import { preferencesOf } from '../profiles/access.ts';
import type { Candidate } from './partnerSearch.ts';

/** What pairing needs to know of those members who are fit for Happy Hour. */
export async function loadCandidates(userIds: string[], now: Date): Promise<Map<string, Candidate>> {
  const profiles = await Profile.find(
    { _id: { $in: userIds }, listed: true },
    'gender seeking ageMin ageMax birthDate hobbyKeys',
  ).lean();
  return new Map(
    profiles.flatMap((profile) => {
      const preferences = preferencesOf(profile, now);
      return preferences ? [[profile._id, { ...preferences, hobbyKeys: profile.hobbyKeys }]] : [];
    }),
  );
}

/** Those whose last date may yet have its Reveal. They keep their place until that is known. */
export async function awaitingReveal(userIds: string[]): Promise<Set<string>> {
  return new Set(await BlindDate.distinct('members', { members: { $in: userIds }, phase: 'withheld' }));
}

/** The pairs among these members who have ever dated, matched, blocked or reported, or have just failed to connect. */
export async function barredAmong(userIds: string[], now: Date): Promise<[string, string][]> {
  const among = { $in: userIds };
  const both = { userA: among, userB: among };
  const recently = { $gt: secondsAfter(now, -DATE.retryPairSec) };
  const [dated, matched, blocks, reports] = await Promise.all([
    BlindDate.find(
      { ...both, $or: [{ phase: { $ne: 'void' } }, { endedAt: recently }] },
      'userA userB',
    ).lean(),
    Match.find(both, 'userA userB').lean(),
    Block.find({ blockerId: among, blockedId: among }, 'blockerId blockedId').lean(),
    Report.find({ reporterId: among, reportedId: among }, 'reporterId reportedId').lean(),
  ]);
  return [
    ...[...dated, ...matched].map(({ userA, userB }): [string, string] => [userA, userB]),
    ...blocks.map(({ blockerId, blockedId }): [string, string] => [blockerId, blockedId]),
    ...reports.map(({ reporterId, reportedId }): [string, string] => [reporterId, reportedId]),
  ];
}
