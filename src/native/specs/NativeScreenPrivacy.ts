import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setSecure(isSecure: boolean): void;
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  getUptimeMs(): number;
  /** Android only: asks for the phone's own PIN, pattern or password. */
  confirmDeviceCredential(reason: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenPrivacy');
