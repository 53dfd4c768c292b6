import plans from '@/api/plans.generated.json';
import { DAY_MS } from '@/lib/dates';
import { canOpenMiniApp, computeEffectivePlanId } from './access';

const NOW = new Date('2027-03-15T12:00:00Z');
// One mini-app for each minimum plan, in ascending order.
const MINI_APP_IDS = ['notes', 'bill-reminders', 'contract-analyzer'];
const OPEN_COUNT_BY_PLAN_ID = { free: 1, starter: 2, pro: 3, premium: 3 };

function getInstant(dayOffset: number): string {
  return new Date(NOW.getTime() + dayOffset * DAY_MS).toISOString();
}

/** The plan `lapsed` is a cached Premium whose period ended 15 days ago. */
function createUser(ownPlan, trial, ownerPlan) {
  return {
    planId: ownPlan === 'lapsed' ? 'premium' : ownPlan,
    renewsAt: getInstant(ownPlan === 'lapsed' ? -15 : 15),
    trialEndsAt:
      { running: getInstant(3), ended: getInstant(-3) }[trial] ?? null,
    familyRenewsAt:
      { premium: getInstant(15), lapsed: getInstant(-15) }[ownerPlan] ?? null,
  };
}

// server/plans/tests/test_access.py has the same table.
it.each([
  ['free', 'none', null, 'free'],
  ['free', 'running', null, 'pro'],
  ['free', 'ended', null, 'free'],
  ['starter', 'running', null, 'pro'],
  ['starter', 'ended', null, 'starter'],
  ['pro', 'running', null, 'pro'],
  ['pro', 'ended', null, 'pro'],
  ['premium', 'running', null, 'premium'],
  ['premium', 'ended', null, 'premium'],
  ['lapsed', 'running', null, 'pro'],
  ['lapsed', 'ended', null, 'free'],
  ['free', 'running', 'premium', 'premium'],
  ['free', 'ended', 'premium', 'premium'],
  ['starter', 'ended', 'premium', 'premium'],
  ['pro', 'ended', 'premium', 'premium'],
  ['lapsed', 'ended', 'premium', 'premium'],
  ['free', 'ended', 'pro', 'free'],
  ['free', 'running', 'pro', 'pro'],
  ['starter', 'ended', 'pro', 'starter'],
  ['free', 'ended', 'lapsed', 'free'],
  ['starter', 'ended', 'lapsed', 'starter'],
  ['premium', 'ended', 'lapsed', 'premium'],
])(
  'own plan %s, trial %s and family owner %s give %s',
  (ownPlan, trial, ownerPlan, expected) => {
    const planId = computeEffectivePlanId(
      createUser(ownPlan, trial, ownerPlan),
      NOW,
    );
    expect(planId).toBe(expected);
    expect(
      MINI_APP_IDS.filter(id => canOpenMiniApp(plans, planId, id)),
    ).toEqual(MINI_APP_IDS.slice(0, OPEN_COUNT_BY_PLAN_ID[expected]));
  },
);

it('gives a guest the Free plan', () => {
  expect(computeEffectivePlanId(null, NOW)).toBe('free');
});

it('keeps a cached plan for 14 days past its renewal', () => {
  const user = { ...createUser('pro', 'ended'), renewsAt: getInstant(-14) };
  expect(computeEffectivePlanId(user, NOW)).toBe('pro');
});
