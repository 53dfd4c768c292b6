export interface DeviceAuthentication {
  hasBiometrics(): Promise<boolean>;
  /** Resolves to whether the user passed. `allowsDeviceCredential` also accepts the phone's own PIN. */
  authenticate(reason: string, allowsDeviceCredential: boolean): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** Hides the app from screenshots and the app switcher. */
  setSecure(isSecure: boolean): void;
  /** Marks the text sensitive, and clears it after `lifetimeMs`. */
  copySecret(text: string, lifetimeMs: number): Promise<void>;
}
