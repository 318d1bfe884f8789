import { fold } from './fold.ts';
import { HOBBIES, type Hobby } from './hobbyCatalogue.ts';

const BY_SPELLING = new Map<string, Hobby>(
  HOBBIES.flatMap((hobby) =>
    [hobby.name, ...hobby.aliases].map((spelling) => [fold(spelling), hobby] as const),
  ),
);

/** The catalogue's entry for a name or alias, however it is typed. A member's own hobby has none. */
export function findHobby(typed: string): Hobby | undefined {
  return BY_SPELLING.get(fold(typed));
}

/** The form in which hobbies are compared. Profiles store it, so a new alias needs a migration. */
export function hobbyKey(typed: string): string {
  return fold(findHobby(typed)?.name ?? typed);
}

/** The list as it is stored: each hobby once, in its first place, under its catalogue name if it has one. */
export function mergeHobbies(typed: readonly string[]): string[] {
  const keys = typed.map(hobbyKey);
  return typed
    .filter((hobby, at) => keys.indexOf(hobbyKey(hobby)) === at)
    .map((hobby) => findHobby(hobby)?.name ?? hobby);
}
