import { useEffect, useState } from 'react';
import { useServices } from '@/services/services-context';

/** Returns the seconds left of a lockout, and the function that starts its countdown. */
export function useLockout(): [number, (lockoutMs: number) => void] {
  const { screenPrivacy } = useServices();
  const [lockout, setLockout] = useState({ endUptimeMs: 0, seconds: 0 });
  const isActive = lockout.seconds > 0;
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const interval = setInterval(
      () =>
        setLockout(({ endUptimeMs }) => ({
          endUptimeMs,
          seconds: Math.max(
            0,
            Math.ceil((endUptimeMs - screenPrivacy.getUptimeMs()) / 1000),
          ),
        })),
      500,
    );
    return () => clearInterval(interval);
  }, [isActive, screenPrivacy]);
  return [
    lockout.seconds,
    lockoutMs =>
      setLockout({
        endUptimeMs: screenPrivacy.getUptimeMs() + lockoutMs,
        seconds: Math.ceil(lockoutMs / 1000),
      }),
  ];
}
