import { useEffect, useState } from 'react';

const SETTLE_MS = 600;

/** True for a moment after mounting. Buttons that take Leave's place ignore a tap that was meant for it. */
export function useJustAppeared(): boolean {
  const [fresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return fresh;
}
