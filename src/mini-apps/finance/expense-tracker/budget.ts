export interface BudgetProgress {
  /** Rounded down, so that 100 appears only when the limit is reached. */
  percent: number;
  isReached: boolean;
}

export function computeBudgetProgress(
  spentMinor: number,
  limitMinor: number,
): BudgetProgress {
  return {
    percent: Math.floor((spentMinor * 100) / limitMinor),
    isReached: spentMinor >= limitMinor,
  };
}
