export interface CounterReading {
  /** Steps since the phone started. */
  counter: number;
  bootCount?: number;
}

/** Needs the motion permission. Both methods resolve to null where the phone lacks that source. */
export interface StepCounter {
  /** The steps between each pair of neighboring `boundaries`, recorded by the system while the app was closed too. */
  queryHistory(boundaries: number[]): Promise<number[] | null>;
  readCounter(): Promise<CounterReading | null>;
}
