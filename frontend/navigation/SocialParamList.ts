export type SocialParamList = {
  /** A match's profile has no Like or Pass. */
  ProfileView: { userId: string; matched?: boolean };
  /** `record` holds the recorder open. */
  Chat: { matchId: string; record?: boolean };
  NotificationSettings: undefined;
};
