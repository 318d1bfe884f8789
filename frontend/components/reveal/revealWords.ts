import type { Ending } from '@audio-dating/contracts/live';
import type { PublicProfile } from '@audio-dating/contracts/profile';

/** None of these blames anyone. */
export const ENDING_LINES: Record<Ending, string> = {
  timeout: "Time's up. Meet the voice.",
  youLeft: "You left, and that's okay.",
  theyLeft: 'The date ended a little early.',
  dropped: 'The connection was lost.',
};

export function revealSummary({ firstName, age, city, sharedHobbies }: PublicProfile): string {
  const shared = sharedHobbies.length > 0 ? ` You share ${sharedHobbies.slice(0, 3).join(', ')}.` : '';
  return `Your date was ${firstName}, ${age}, from ${city}.${shared}`;
}
