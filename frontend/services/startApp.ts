import { watchNetwork } from './connectivity';
import { http } from './http';
import './live/liveClient';
import { localFiles } from './localFiles';
import { restoreMe } from './me';
import { restoreOnboarding } from './onboardingProgress';
import { beforeSignOut, restoreSession } from './session';
import { sessionToken } from './sessionToken';

/**
 * Starts what lives outside the screens. The socket connects as soon as the kept token has been read, and the
 * live client hears it from then on, so a reload during a date waits for no screen.
 */
export function startApp(): void {
  watchNetwork();
  beforeSignOut(() => http.post('/auth/sign-out'));
  beforeSignOut(() => localFiles.clear());
  sessionToken.subscribe((token) => {
    if (token) void Promise.all([restoreOnboarding(), restoreMe()]);
  });
  void restoreSession();
}
