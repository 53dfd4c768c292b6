import type { StepCounter } from '@/services/step-counter';
import NativeStepCounter from './specs/NativeStepCounter';

// iOS resolves nil as undefined.
export const stepCounter: StepCounter = {
  queryHistory: async boundaries =>
    (await NativeStepCounter.queryHistory(boundaries)) ?? null,
  readCounter: async () => (await NativeStepCounter.readCounter()) ?? null,
};
