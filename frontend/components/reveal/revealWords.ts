import type { Ending } from '@audio-dating/contracts/live';
import type { PublicProfile } from '@audio-dating/contracts/profile';

/** None of these blames anyone. */
export const ENDING_LINES: Record<Ending, string> = {
  timeout: "Time's up. Meet the voice.",
  youLeft: "You've left the date. That's always okay.",
  theyLeft: 'The date ended a little early. It happens.',
  dropped: 'The connection was lost, through no fault of yours.',
};

export function revealSummary({ firstName, age, city, sharedHobbies }: PublicProfile): string {
  const shared = sharedHobbies.length > 0 ? ` You share ${sharedHobbies.slice(0, 3).join(', ')}.` : '';
  return `Your date was ${firstName}, ${age}, from ${city}.${shared}`;
}
