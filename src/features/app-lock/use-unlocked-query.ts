import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { Dependencies } from '@/store/dependencies';
import { useAppDispatch } from '@/store/store';

export const IsUnlockedContext = createContext(true);

export interface UnlockedQuery<Data> {
  data?: Data;
  error?: unknown;
  refetch(): void;
}

/** For repository calls whose arguments or results must not pass through a Redux action. */
export function useDependencies(): Dependencies {
  const dispatch = useAppDispatch();
  return dispatch((_dispatch, _getState, dependencies) => dependencies);
}

/** Keeps the result of `load` in component state, and drops it while the app lock is closed. `load` must be stable. */
export function useUnlockedQuery<Data>(
  load: (dependencies: Dependencies) => Promise<Data>,
): UnlockedQuery<Data> {
  const dependencies = useDependencies();
  const isUnlocked = useContext(IsUnlockedContext);
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const [requestCount, setRequestCount] = useState(0);
  useEffect(() => {
    if (!isUnlocked) {
      setResult({});
      return;
    }
    let isCurrent = true;
    load(dependencies).then(
      data => isCurrent && setResult({ data }),
      error => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dependencies, isUnlocked, load, requestCount]);
  const refetch = useCallback(() => setRequestCount(count => count + 1), []);
  return { ...result, refetch };
}
