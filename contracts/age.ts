/** Whole years at an instant, by the calendar in UTC. Someone born on 29 February gains a year on 1 March. */
export function ageAt(birthDate: string, now: Date): number {
  const years = now.getUTCFullYear() - Number(birthDate.slice(0, 4));
  return now.toISOString().slice(5, 10) < birthDate.slice(5) ? years - 1 : years;
}
