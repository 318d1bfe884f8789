/** A day and time in the member's own zone and language, such as "Wed 6 Jan, 20:15". */
export function momentText(iso: string): string {
  return new Date(iso).toLocaleString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}
