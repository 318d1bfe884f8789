import { useQuery } from '@tanstack/react-query';
import { deviceNotifications } from '../../services/notifications/deviceNotifications';
import { useStored } from '../useStored';

export interface NotificationSettings {
  roomInvites: boolean;
  happyHour: boolean;
}

interface NotificationControls {
  settings: NotificationSettings;
  /** False until the stored settings have been read. */
  ready: boolean;
  /** The system will not show our notifications, whatever the settings say. */
  blocked: boolean;
  /** Turning one on asks for permission, and answers false if it is refused. */
  turn(name: keyof NotificationSettings, on: boolean): Promise<boolean>;
}

const DEFAULTS: NotificationSettings = { roomInvites: true, happyHour: false };

/** The settings belong to the device, since it raises the notifications itself. */
export function useNotificationSettings(): NotificationControls {
  const [stored, store] = useStored<NotificationSettings>('notifications');
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: deviceNotifications.permission,
  });
  const settings = stored ?? DEFAULTS;
  return {
    settings,
    ready: stored !== undefined,
    blocked: permission.data === 'denied',
    async turn(name, on) {
      const allowed = !on || (await deviceNotifications.ask());
      if (allowed) store({ ...settings, [name]: on });
      void permission.refetch();
      return allowed;
    },
  };
}
