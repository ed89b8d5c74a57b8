import { useEffect, useState } from 'react';

/** Returns whether `durationMs` has passed since the mount or the last rise of `revision`. */
export function useHasElapsed(durationMs: number, revision = 0): boolean {
  const [elapsedRevision, setElapsedRevision] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setElapsedRevision(revision), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, revision]);

  return elapsedRevision === revision;
}
