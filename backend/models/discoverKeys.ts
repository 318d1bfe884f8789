import type { Gender } from '@audio-dating/contracts/profile';

/** What Discover's index is searched by: "a woman who seeks men and likes hiking". */
export function discoverKey(gender: Gender, seeks: Gender, hobbyKey: string): string {
  return `${gender}>${seeks}:${hobbyKey}`;
}

/** MongoDB cannot index two arrays together, so `seeking` and `hobbyKeys` are multiplied out into one. */
export function discoverKeysOf(profile: {
  gender?: Gender;
  seeking: Gender[];
  hobbyKeys: string[];
}): string[] {
  const { gender, seeking, hobbyKeys } = profile;
  return gender ? seeking.flatMap((seeks) => hobbyKeys.map((key) => discoverKey(gender, seeks, key))) : [];
}
