import type { Plan, PlanId, User } from '@/api/types';
import { DAY_MS } from '@/lib/dates';
import { countTrialDaysLeft } from '../session/user';

export const PLAN_IDS: PlanId[] = ['free', 'starter', 'pro', 'premium'];
const OFFLINE_GRACE_MS = 14 * DAY_MS;

export function getPlanRank(planId: PlanId): number {
  return PLAN_IDS.indexOf(planId);
}

function isLapsed(renewsAt: string, now: Date): boolean {
  return now.getTime() > Date.parse(renewsAt) + OFFLINE_GRACE_MS;
}

/** Returns the plan that the cached `user` still holds at `now`, which may be long after the last request. */
export function computeEffectivePlanId(user: User | null, now: Date): PlanId {
  if (!user) {
    return 'free';
  }
  const planIds: PlanId[] = [
    user.renewsAt && isLapsed(user.renewsAt, now) ? 'free' : user.planId,
    countTrialDaysLeft(user, now) > 0 ? 'pro' : 'free',
    user.familyRenewsAt && !isLapsed(user.familyRenewsAt, now)
      ? 'premium'
      : 'free',
  ];
  return PLAN_IDS[Math.max(...planIds.map(getPlanRank))];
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
