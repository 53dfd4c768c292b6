import { useEffect, useState } from 'react';
import { useServices } from './services-context';

/** Returns the time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 1000): Date {
  const { clock } = useServices();
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const interval = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(interval);
  }, [intervalMs]);
  return clock.getNow();
}
