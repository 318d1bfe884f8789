const WEEK_MS = 6 * 24 * 60 * 60 * 1000;

// Making a formatter is slow, and a long thread formats many times.
const time = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDay = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** The shortest name for a past day, or null for today. */
function dayOf(then: Date, now: Date): string | null {
  if (then.toDateString() === now.toDateString()) return null;
  if (now.getTime() - then.getTime() < WEEK_MS) return weekday.format(then);
  return (then.getFullYear() === now.getFullYear() ? day : fullDay).format(then);
}

/** For a list row: the time today, else the day. */
export function activityTime(iso: string, now = new Date()): string {
  return dayOf(new Date(iso), now) ?? time.format(new Date(iso));
}

/** For a message: the time, after the day unless that is today. */
export function messageTime(iso: string, now = new Date()): string {
  return [dayOf(new Date(iso), now), time.format(new Date(iso))].filter(Boolean).join(' ');
}
