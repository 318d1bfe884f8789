import type { OwnProfile, ProfilePatch } from '@audio-dating/contracts/profile';
import { useMutationState } from '@tanstack/react-query';
import { useMe } from '../useMe';
import { PROFILE_SAVES } from './useUpdateProfile';

const UNWRITTEN: OwnProfile = {
  seeking: [],
  photoKeys: [],
  voiceIntroKey: null,
  voiceIntroSec: 0,
  whatMatters: '',
  hobbies: [],
  prompts: [],
  songs: [],
  shows: [],
};

/** The profile as the server last told it. */
export function useSavedProfile(): OwnProfile {
  return useMe().profile ?? UNWRITTEN;
}

/** The profile with the saves that are on their way laid over it. One that fails drops out, which rolls it back. */
export function useOwnProfile(): OwnProfile {
  const saved = useSavedProfile();
  const sent = useMutationState({
    filters: { mutationKey: PROFILE_SAVES, status: 'pending' },
    select: ({ state }) => state.variables as ProfilePatch,
  });
  // A new file can be shown only once the server has checked it.
  const { photoKeys, voiceIntroKey } = saved;
  return {
    ...sent.reduce<OwnProfile>((all, patch) => ({ ...all, ...patch }), saved),
    photoKeys,
    voiceIntroKey,
  };
}
