import type { SocialParamList } from './SocialParamList';
import type { ScreenTable } from './screenTable';

export const socialScreens: ScreenTable<SocialParamList> = {
  ProfileView: () => null, // SEAM social
  Chat: () => null, // SEAM social
  NotificationSettings: () => null, // SEAM social
};
