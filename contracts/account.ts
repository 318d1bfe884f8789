import type { OwnProfile } from './profile.ts';

export const ACCOUNT_STATUSES = ['active', 'suspended', 'banned', 'deleted'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

/** What keeps a member out of Happy Hour and Discover. */
export type Missing =
  | 'birthDate'
  | 'firstName'
  | 'gender'
  | 'seeking'
  | 'ageRange'
  | 'city'
  | 'photo'
  | 'voiceIntro'
  | 'verification';

/** What a moderator, or the report count, decided about the account. */
export interface AccountNotice {
  kind: 'warned' | 'suspended' | 'banned';
  reason: string;
}

export interface Me {
  id: string;
  status: AccountStatus;
  verified: boolean;
  profile: OwnProfile | null;
  missing: Missing[];
  age: number | null;
  ageRefused: boolean;
  notice: AccountNotice | null;
  staff: boolean;
  demo: boolean;
}
