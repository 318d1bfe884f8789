import type { ReactNode } from 'react';
import { useLive } from '../../hooks/live/useLive';
import { NO_MATCH } from '../live/waitingNote';
import { Banner } from '../ui';

/** Why the member is back on Home, where they did not choose it. */
export function HomeNotice({ open }: { open: boolean }): ReactNode {
  const notice = useLive(({ state }) => (state?.phase === 'idle' ? state.notice : null));
  const refusal = useLive((view) => view.decisionRefusal);
  const microphoneFailed = useLive((view) => view.microphoneFailed);
  if (microphoneFailed) {
    const message = 'Check that it is allowed and that no other app is using it, then join again.';
    return <Banner tone="warning" icon="mic-off" title="Your microphone didn't start" message={message} />;
  }
  if (refusal) return <Banner icon="time" title="Your answer wasn't saved" message={refusal} />;
  if (notice === 'noMatch') return <Banner icon="sparkles" {...NO_MATCH} />;
  if (notice === 'couldNotConnect') {
    return <Banner title="Couldn't connect" message="That date never started, and no profile was shown." />;
  }
  if (notice === 'happyHourClosed' && !open) {
    return (
      <Banner
        icon="moon"
        title="No more dates tonight"
        message="Happy Hour has closed. See you at the next one."
      />
    );
  }
  return null;
}
