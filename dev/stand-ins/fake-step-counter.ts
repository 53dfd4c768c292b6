import type { CounterReading, StepCounter } from '@/services/step-counter';

/** By default, a phone whose system has recorded a week of steps. */
export class FakeStepCounter implements StepCounter {
  /** Oldest first, ending today. */
  history: number[] | null = [6120, 10_480, 5210, 10_050, 12_330, 8400, 7412];
  reading: CounterReading | null = null;

  queryHistory = async (): Promise<number[] | null> => this.history;
  readCounter = async (): Promise<CounterReading | null> => this.reading;
}
