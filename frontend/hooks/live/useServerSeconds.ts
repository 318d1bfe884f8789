import type { IsoTime } from '@audio-dating/contracts/api';
import { useCallback, useSyncExternalStore } from 'react';
import { serverClock } from '../../services/live/serverClock';

/** Re-renders when `read` gives a new answer, checking on each whole second from `time` by the server's clock. */
function useOnTheSecond<Value>(time: IsoTime, read: (secondsLeft: number) => Value): Value {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        notify();
        timer = setTimeout(tick, (((serverClock.msUntil(time) % 1000) + 1000) % 1000) + 1);
      };
      tick();
      return () => clearTimeout(timer);
    },
    [time],
  );
  return useSyncExternalStore(subscribe, () => read(Math.ceil(serverClock.msUntil(time) / 1000)));
}

/** Use it in a small component: it re-renders every second. */
export function useSecondsUntil(time: IsoTime): number {
  return useOnTheSecond(time, (left) => Math.max(0, left));
}

export function useSecondsSince(time: IsoTime): number {
  return useOnTheSecond(time, (left) => Math.max(0, -left));
}

/** Re-renders once, when `time` is at least `afterSec` ago. */
export function useHasPassed(time: IsoTime, afterSec = 0): boolean {
  return useOnTheSecond(time, (left) => left <= -afterSec);
}
