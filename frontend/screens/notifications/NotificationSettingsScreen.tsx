import type { ReactNode } from 'react';
import { Banner, Screen, SwitchRow, Text } from '../../components/ui';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';

export function NotificationSettingsScreen(): ReactNode {
  const { settings, blocked, turn } = useNotificationSettings();
  return (
    <Screen title="Notifications" ground="page">
      {blocked && (
        <Banner
          tone="warning"
          title="Notifications are blocked"
          message="Allow them for Audio Dating in your device's or browser's settings."
        />
      )}
      <SwitchRow
        icon="call-outline"
        label="Audio room invites"
        detail="When a match wants to talk"
        value={settings.roomInvites}
        onChange={(on) => void turn('roomInvites', on)}
      />
      <SwitchRow
        icon="time-outline"
        label="Happy Hour reminder"
        detail="When Happy Hour is starting"
        value={settings.happyHour}
        onChange={(on) => void turn('happyHour', on)}
      />
      <Text variant="caption" color="secondary">
        These settings are for this device. Invites reach you while the app is running; if a room is still
        open when you come back, its invite is waiting.
      </Text>
    </Screen>
  );
}
