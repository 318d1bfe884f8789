import type { ProfileParamList } from './ProfileParamList';
import type { ScreenTable } from './screenTable';

export const profileScreens: ScreenTable<ProfileParamList> = {
  EditPhotos: () => null, // SEAM profile
  EditVoiceIntro: () => null, // SEAM profile
  EditBasics: () => null, // SEAM profile
  EditPreferences: () => null, // SEAM profile
  EditHobbies: () => null, // SEAM profile
  EditPrompts: () => null, // SEAM profile
  EditWhatMatters: () => null, // SEAM profile
};
