import type { DeviceNotifications } from './types';

/** A page cannot schedule a notification, so a timer stands in for as long as the tab is open. */
const takeBack = new Map<string, () => void>();

const supported = (): boolean => 'Notification' in window;

async function cancel(id: string): Promise<void> {
  takeBack.get(id)?.();
  takeBack.delete(id);
}

export const deviceNotifications: DeviceNotifications = {
  cancel,

  async prepare() {
    if (!supported()) throw new Error('This browser has no notifications.');
  },

  async permission() {
    if (!supported()) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async ask() {
    return supported() && (await Notification.requestPermission()) === 'granted';
  },

  async show({ id, title, body, at }) {
    await cancel(id);
    const raise = (): void => {
      const shown = new Notification(title, { body, tag: id });
      shown.onclick = () => window.focus();
      takeBack.set(id, () => shown.close());
    };
    if (!at) return raise();
    const timer = setTimeout(raise, at.getTime() - Date.now());
    takeBack.set(id, () => clearTimeout(timer));
  },

  async cancelAll() {
    await Promise.all([...takeBack.keys()].map(cancel));
  },
};
