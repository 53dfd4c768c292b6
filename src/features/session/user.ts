import type { User } from '@/api/types';
import { DAY_MS } from '@/lib/dates';

export function getUserName(user: Pick<User, 'displayName' | 'email'>): string {
  return user.displayName || user.email.split('@')[0];
}

/** Returns 0 when there is no running trial. */
export function countTrialDaysLeft(user: User | null, now: Date): number {
  const remainingMs = user?.trialEndsAt
    ? Date.parse(user.trialEndsAt) - now.getTime()
    : 0;
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}

/** Returns null when the credits are unlimited, or when the cached count is from an earlier period. */
export function countCreditsLeft(user: User, now: Date): number | null {
  if (
    user.monthlyAiCredits === null ||
    now.getTime() >= Date.parse(user.aiCreditsResetAt)
  ) {
    return null;
  }
  return Math.max(0, user.monthlyAiCredits - user.aiCreditsUsed);
}
