import { EditBasicsScreen } from '../screens/me/EditBasicsScreen';
import { EditShowsScreen, EditSongsScreen } from '../screens/me/EditFavouritesScreens';
import { EditPhotosScreen } from '../screens/me/EditPhotosScreen';
import { EditPreferencesScreen } from '../screens/me/EditPreferencesScreen';
import { EditHobbiesScreen, EditPromptsScreen, EditWhatMattersScreen } from '../screens/me/EditStoryScreens';
import { EditVoiceIntroScreen } from '../screens/me/EditVoiceIntroScreen';
import { MyRevealScreen } from '../screens/me/MyRevealScreen';
import type { ProfileParamList } from './ProfileParamList';
import type { ScreenTable } from './screenTable';

export const profileScreens: ScreenTable<ProfileParamList> = {
  EditPhotos: EditPhotosScreen,
  EditVoiceIntro: EditVoiceIntroScreen,
  EditBasics: EditBasicsScreen,
  EditPreferences: EditPreferencesScreen,
  EditHobbies: EditHobbiesScreen,
  EditPrompts: EditPromptsScreen,
  EditWhatMatters: EditWhatMattersScreen,
  EditSongs: EditSongsScreen,
  EditShows: EditShowsScreen,
  MyReveal: MyRevealScreen,
};
