import type { Clock } from '@/services/clock';

/** Runs at normal speed from wherever it was set. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getNow = (): Date => new Date(Date.now() + this.offsetMs);

  setNow(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }
}
