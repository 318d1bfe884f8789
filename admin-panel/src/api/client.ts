import type { ApiError } from '@audio-dating/contracts/api';
import { QueryClient } from '@tanstack/react-query';
import { type AxiosError, create } from 'axios';

const TOKEN = 'console.token';

// With no network a request fails and says so, instead of waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** The token lasts as long as the tab, so that a shared computer does not stay signed in. */
export const staffToken = {
  get: (): string | null => sessionStorage.getItem(TOKEN),
  set(token: string | null): void {
    if (token) sessionStorage.setItem(TOKEN, token);
    else sessionStorage.removeItem(TOKEN);
    void queryClient.resetQueries();
  },
};

/** Every failure is an `Error` whose message is fit to show. */
export const http = create({ timeout: 30_000 });

http.interceptors.request.use((request) => {
  const token = staffToken.get();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return request;
});

http.interceptors.response.use(undefined, ({ response }: AxiosError<{ error?: ApiError }>) => {
  if (response?.status === 401 && staffToken.get()) staffToken.set(null);
  throw new Error(response?.data.error?.message ?? "The server can't be reached. Check your connection.");
});
