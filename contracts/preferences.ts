import type { Gender } from './profile.ts';

/** Who a member is, and whom they seek. */
export interface Preferences {
  gender: Gender;
  age: number;
  seeking: readonly Gender[];
  ageMin: number;
  ageMax: number;
}

function seeks(one: Preferences, other: Preferences): boolean {
  return one.seeking.includes(other.gender) && one.ageMin <= other.age && other.age <= one.ageMax;
}

export function fitEachOther(one: Preferences, other: Preferences): boolean {
  return seeks(one, other) && seeks(other, one);
}
