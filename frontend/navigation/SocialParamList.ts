export type SocialParamList = {
  ProfileView: { userId: string };
  Chat: { matchId: string; record?: boolean };
  NotificationSettings: undefined;
};
