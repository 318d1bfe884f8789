import type { Me } from '@audio-dating/contracts/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiFailure } from '../../services/ApiFailure';
import { http } from '../../services/http';
import { refreshMe, setMe } from '../../services/me';

export function useSetBirthDate(): UseMutationResult<Me, ApiFailure, { birthDate: string }> {
  return useMutation({
    mutationFn: async (body) => (await http.put<Me>('/me/birth-date', body)).data,
    onSuccess: setMe,
    // A refusal for age is stored on the account, and the new `Me` leads to its own screen.
    onError: (error) => (error.code === 'underage' ? refreshMe() : undefined),
  });
}
