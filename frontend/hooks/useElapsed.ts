import { useEffect, useState } from 'react';

/** True once `delayMs` have passed since `mark` last changed. */
export function useElapsed(mark: number, delayMs: number): boolean {
  const [passed, setPassed] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setPassed(mark), delayMs);
    return () => clearTimeout(timer);
  }, [mark, delayMs]);
  return passed === mark;
}
