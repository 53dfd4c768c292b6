import type { Clipboard } from '@/services/clipboard';
import type {
  DeviceAuthentication,
  ScreenPrivacy,
} from '@/services/device-security';

export const BIOMETRICS_OUTCOMES = ['succeed', 'fail', 'unavailable'] as const;
export type BiometricsOutcome = (typeof BIOMETRICS_OUTCOMES)[number];

export class FakeDeviceAuthentication implements DeviceAuthentication {
  biometrics: BiometricsOutcome = 'succeed';
  knowsDeviceCredential = true;

  hasBiometrics = async (): Promise<boolean> =>
    this.biometrics !== 'unavailable';

  authenticate: DeviceAuthentication['authenticate'] = async ({
    allowsDeviceCredential,
  }) =>
    this.biometrics === 'succeed' ||
    (allowsDeviceCredential && this.knowsDeviceCredential);
}

export class FakeScreenPrivacy implements ScreenPrivacy {
  isSecure = false;
  uptimeOffsetMs = 0;
  lastCopy?: { text: string; lifetimeMs: number };

  constructor(private readonly clipboard: Pick<Clipboard, 'writeText'>) {}

  setSecure = (isSecure: boolean): void => void (this.isSecure = isSecure);

  copySecret = (text: string, lifetimeMs: number): Promise<void> => {
    this.lastCopy = { text, lifetimeMs };
    return this.clipboard.writeText(text);
  };

  /** Survives a reload, and is independent of FakeClock. */
  getUptimeMs = (): number => Date.now() + this.uptimeOffsetMs;
}
