export type ProfileParamList = {
  EditPhotos: undefined;
  EditVoiceIntro: undefined;
  EditBasics: undefined;
  EditPreferences: undefined;
  EditHobbies: undefined;
  EditPrompts: undefined;
  EditWhatMatters: undefined;
  EditSongs: undefined;
  EditShows: undefined;
  MyReveal: undefined;
};
