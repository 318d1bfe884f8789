import * as Notifications from 'expo-notifications';
import type { DeviceNotifications } from './types';

const CHANNEL = 'live';

async function prepare(): Promise<void> {
  Notifications.setNotificationHandler({
    // A sound would play over a date or a recording, and an open app draws the invite itself.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Audio rooms and Happy Hour',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const deviceNotifications: DeviceNotifications = {
  prepare,

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async ask() {
    // Android shows its question only once a channel exists.
    await prepare();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ id, title, body, at }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
