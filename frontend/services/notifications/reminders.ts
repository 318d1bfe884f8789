import { deviceNotifications } from './deviceNotifications';

/** Schedules or moves a reminder. False if the member does not allow notifications. */
export async function scheduleReminder(
  id: string,
  reminder: { at: Date; title: string; body: string },
): Promise<boolean> {
  if (!(await deviceNotifications.ask())) return false;
  await deviceNotifications.show({ id, ...reminder });
  return true;
}

export function cancelReminder(id: string): Promise<void> {
  return deviceNotifications.cancel(id);
}
