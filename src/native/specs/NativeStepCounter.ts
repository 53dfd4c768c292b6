import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  queryHistory(boundaries: number[]): Promise<number[] | null>;
  readCounter(): Promise<{ counter: number; bootCount: number } | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StepCounter');
