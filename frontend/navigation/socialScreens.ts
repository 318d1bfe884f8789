import { ChatScreen } from '../screens/chat/ChatScreen';
import { ProfileViewScreen } from '../screens/discover/ProfileViewScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import type { SocialParamList } from './SocialParamList';
import type { ScreenTable } from './screenTable';

export const socialScreens: ScreenTable<SocialParamList> = {
  ProfileView: ProfileViewScreen,
  Chat: ChatScreen,
  NotificationSettings: NotificationSettingsScreen,
};
