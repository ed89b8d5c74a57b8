import { useEffect, useState } from 'react';

/** Returns whether `durationMs` has passed since the mount or the last change of `resetKey`. */
export function useHasElapsed(durationMs: number, resetKey?: unknown): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [durationMs, resetKey]);

  return hasElapsed;
}
