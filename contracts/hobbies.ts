import { fold } from './fold.ts';

/** The form in which hobbies are compared. */
export function hobbyKey(hobby: string): string {
  return fold(hobby);
}

/** The list as it is stored: each hobby once. */
export function mergeHobbies(hobbies: readonly string[]): string[] {
  return hobbies.filter(
    (hobby, at) => hobbies.findIndex((other) => hobbyKey(other) === hobbyKey(hobby)) === at,
  );
}
