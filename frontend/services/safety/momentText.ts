// Making a formatter is slow, and a list formats many times.
const moment = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

/** A day and time in the member's own zone and language, such as "Wed 6 Jan, 20:15". */
export function momentText(iso: string): string {
  return moment.format(new Date(iso));
}
