import type { Preferences } from '@audio-dating/contracts/preferences';
import type { PipelineStage } from 'mongoose';
import { discoverKey } from '../../models/discoverKeys.ts';
import { Profile } from '../../models/Profile.ts';

export interface Seeker extends Preferences {
  hobbyKeys: string[];
}

/** Both people's age preferences, as ranges that an index can answer. It agrees with `ageAt`. */
function agesFit({ age, ageMin, ageMax }: Seeker, now: Date): object {
  const yearsAgo = (years: number): string =>
    `${now.getUTCFullYear() - years}${now.toISOString().slice(4, 10)}`;
  return {
    birthDate: { $gt: yearsAgo(ageMax + 1), $lte: yearsAgo(ageMin) },
    ageMin: { $lte: age },
    ageMax: { $gte: age },
  };
}

/** One index scan for each of the seeker's hobbies; the number of scans that find a member is their score. */
async function sharingHobbies(seeker: Seeker, skip: string[], count: number, now: Date): Promise<string[]> {
  const [first, ...others] = seeker.hobbyKeys.map(
    (hobbyKey): [PipelineStage.Match, PipelineStage.Project] => {
      const keys = seeker.seeking.map((gender) => discoverKey(gender, seeker.gender, hobbyKey));
      return [{ $match: { discoverKeys: { $in: keys }, ...agesFit(seeker, now) } }, { $project: { _id: 1 } }];
    },
  );
  if (!first) return [];
  const ranked = await Profile.aggregate<{ _id: string }>([
    ...first,
    ...others.map((pipeline) => ({ $unionWith: { coll: Profile.collection.name, pipeline } })),
    { $group: { _id: '$_id', shared: { $sum: 1 } } },
    { $sort: { shared: -1, _id: 1 } },
    { $limit: count + skip.length },
    { $match: { _id: { $nin: skip } } },
    { $limit: count },
  ]);
  return ranked.map(({ _id }) => _id);
}

async function anyWhoFit(seeker: Seeker, skip: string[], count: number, now: Date): Promise<string[]> {
  const found = await Profile.find(
    {
      listed: true,
      gender: { $in: [...seeker.seeking] },
      seeking: seeker.gender,
      _id: { $nin: skip },
      ...agesFit(seeker, now),
    },
    '_id',
  )
    .hint('discoverByGender')
    .limit(count)
    .lean();
  return found.map(({ _id }) => _id);
}

/** The `count` best members for the seeker, apart from `skip`: those who fit, the most shared hobbies first. */
export async function bestMembers(
  seeker: Seeker,
  skip: string[],
  count: number,
  now: Date,
): Promise<string[]> {
  const sharing = await sharingHobbies(seeker, skip, count, now);
  if (sharing.length === count) return sharing;
  return [...sharing, ...(await anyWhoFit(seeker, [...skip, ...sharing], count - sharing.length, now))];
}
