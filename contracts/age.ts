/** Whole years on a `YYYY-MM-DD` day. Someone born on 29 February gains a year on 1 March. */
export function ageOn(birthDate: string, day: string): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** The age at an instant, by the calendar in UTC. */
export function ageAt(birthDate: string, now: Date): number {
  return ageOn(birthDate, now.toISOString().slice(0, 10));
}
