import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setSecure(isSecure: boolean): void;
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenPrivacy');
