import type { SignedIn } from '@audio-dating/contracts/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { http, type ApiFailure } from '../../services/http';
import { signIn } from '../../services/session';

async function signInThrough(path: string, body?: object): Promise<void> {
  await signIn((await http.post<SignedIn>(path, body)).data.token);
}

export function useRequestCode(): UseMutationResult<unknown, ApiFailure, string> {
  return useMutation({ mutationFn: (email) => http.post('/auth/otp/request', { email }) });
}

export function useVerifyCode(email: string): UseMutationResult<void, ApiFailure, string> {
  return useMutation({ mutationFn: (code) => signInThrough('/auth/otp/verify', { email, code }) });
}

export function useDemoSignIn(): UseMutationResult<void, ApiFailure, void> {
  return useMutation({ mutationFn: () => signInThrough('/auth/demo') });
}
