import { type ComponentType, useEffect, useState } from 'react';

/**
 * Returns the component once `loadComponent` has resolved, and throws its rejection.
 * Unlike `lazy()`, it is not held back by the 300 ms for which React shows a Suspense fallback.
 */
export function useLoadedComponent<Props>(
  loadComponent?: () => Promise<ComponentType<Props>>,
): ComponentType<Props> | undefined {
  const [state, setState] = useState<{
    component?: ComponentType<Props>;
    error?: unknown;
  }>({});
  useEffect(() => {
    loadComponent?.().then(
      component => setState({ component }),
      error => setState({ error }),
    );
  }, [loadComponent]);
  if (state.error) {
    throw state.error;
  }
  return state.component;
}
