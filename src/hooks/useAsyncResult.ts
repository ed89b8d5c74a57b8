import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown; retry(): void };

/** Calls `load(input)` on mount and when either changes. A failure stays shown during its retry. */
export function useAsyncResult<Input, Value>(
  load: (input: Input) => Promise<Value>,
  input: Input,
): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    // Derived from this attempt, so that a double press starts one retry.
    const retry = () => setAttemptCount(attemptCount + 1);
    load(input).then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => {
        console.warn(`${load.name} failed`, error);
        if (isCurrent) setResult({ status: 'failed', error, retry });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, input, attemptCount]);

  return result;
}
