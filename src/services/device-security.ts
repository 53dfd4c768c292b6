export interface DeviceAuthentication {
  hasBiometrics(): Promise<boolean>;
  /** Resolves to whether the user passed. `allowsDeviceCredential` also accepts the phone's own PIN. */
  authenticate(prompt: {
    reason: string;
    cancelLabel: string;
    allowsDeviceCredential: boolean;
  }): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** Hides the app from screenshots and the app switcher. */
  setSecure(isSecure: boolean): void;
  /** Marks the text sensitive, and clears it after `lifetimeMs`. */
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  /** The time since boot, sleep included. Setting the clock does not change it. */
  getUptimeMs(): number;
}
