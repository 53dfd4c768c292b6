import type { Plan, PlanId, User } from '@/api/types';
import { DAY_MS } from '@/lib/dates';
import { countTrialDaysLeft } from '../session/user';

export const PLAN_IDS: PlanId[] = ['free', 'starter', 'pro', 'premium'];
const OFFLINE_GRACE_MS = 14 * DAY_MS;

export function getPlanRank(planId: PlanId): number {
  return PLAN_IDS.indexOf(planId);
}

/** Returns the plan that the cached `user` still holds at `now`, which may be long after the last request. */
export function computeEffectivePlanId(user: User | null, now: Date): PlanId {
  if (!user) {
    return 'free';
  }
  // Only a family can raise the plan to Premium; a raise to Pro comes from the trial.
  const paidPlanId =
    user.effectivePlanId === 'premium' ? 'premium' : user.planId;
  const isLapsed =
    user.renewsAt !== null &&
    now.getTime() > Date.parse(user.renewsAt) + OFFLINE_GRACE_MS;
  const trialRank = countTrialDaysLeft(user, now) > 0 ? getPlanRank('pro') : 0;
  return PLAN_IDS[Math.max(isLapsed ? 0 : getPlanRank(paidPlanId), trialRank)];
}

export function findMinPlanId(plans: Plan[], miniAppId: string): PlanId {
  return plans.find(plan => plan.miniAppIds.includes(miniAppId))?.id ?? 'pro';
}

export function canOpenMiniApp(
  plans: Plan[],
  planId: PlanId,
  miniAppId: string,
): boolean {
  return getPlanRank(planId) >= getPlanRank(findMinPlanId(plans, miniAppId));
}
