import { useEffect } from 'react';
import { useServices } from '@/services/services-context';

let secureScreenCount = 0;

/** Hides the app from screenshots and the app switcher while the caller is mounted. */
export function useSecureScreen(): void {
  const { screenPrivacy } = useServices();
  useEffect(() => {
    secureScreenCount += 1;
    screenPrivacy.setSecure(true);
    return () => {
      secureScreenCount -= 1;
      screenPrivacy.setSecure(secureScreenCount > 0);
    };
  }, [screenPrivacy]);
}
