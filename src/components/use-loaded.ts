import { useEffect, useState } from 'react';

/**
 * Returns what `load` resolves to, such as a component, and throws its rejection.
 * Unlike `lazy()`, it is not held back by the 300 ms for which React shows a Suspense fallback.
 */
export function useLoaded<Value>(
  load?: () => Promise<Value>,
): Value | undefined {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  useEffect(() => {
    load?.().then(
      value => setState({ value }),
      error => setState({ error }),
    );
  }, [load]);
  if (state.error) {
    throw state.error;
  }
  return state.value;
}
