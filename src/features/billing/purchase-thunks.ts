/** From the store's proof to the server's plan. The app never grants a plan itself. */
import type { Schemas } from '@/api/types';
import { getErrorDetails } from '@/lib/errors';
import type { PaidPlanId, StorePurchase } from '@/services/billing';
import type { AppThunk } from '@/store/store';
import { getPlanRank } from '../catalog/access';
import { selectSession } from '../session/session-slice';
import { refreshUser } from '../session/session-thunks';

export type PurchaseStatus =
  | 'confirmed'
  /** A downgrade that the store applies at the next renewal. */
  | 'scheduled'
  | 'cancelled'
  | 'pending'
  | 'failed'
  /** Paid, but the server has not answered. It is submitted again. */
  | 'unconfirmed'
  | 'otherAccount'
  | 'refused'
  | 'nothingToRestore'
  | 'storeUnavailable';

const STATUS_BY_ERROR_CODE: Record<string, PurchaseStatus> = {
  purchase_taken: 'otherAccount',
  purchase_invalid: 'refused',
  purchase_inactive: 'refused',
};

function submitPurchase(
  purchase: StorePurchase,
): AppThunk<Promise<PurchaseStatus>> {
  return async (dispatch, _getState, { http, services }) => {
    const { billing, crashReporter } = services;
    try {
      await http.post('/billing/purchases', {
        store: billing.store,
        proof: purchase.proof,
      } satisfies Schemas['PurchaseRequest']);
    } catch (error) {
      return STATUS_BY_ERROR_CODE[getErrorDetails(error).code] ?? 'unconfirmed';
    }
    await billing.finishPurchase(purchase).catch(crashReporter.reportError);
    return (await dispatch(refreshUser())) ? 'confirmed' : 'unconfirmed';
  };
}

export function purchasePlan(
  planId: PaidPlanId,
  userId: string,
): AppThunk<Promise<PurchaseStatus>> {
  return async (dispatch, _getState, { services }) => {
    const outcome = await services.billing
      .purchase(planId, userId)
      .catch(() => null);
    if (outcome?.status !== 'purchased') {
      return outcome?.status ?? 'failed';
    }
    const status = await dispatch(submitPurchase(outcome.purchase));
    return status === 'confirmed' && outcome.purchase.planId !== planId
      ? 'scheduled'
      : status;
  };
}

export function restorePurchase(): AppThunk<Promise<PurchaseStatus>> {
  return (dispatch, _getState, { services }) =>
    services.billing.restore().then(
      purchase =>
        purchase ? dispatch(submitPurchase(purchase)) : 'nothingToRestore',
      () => 'storeUnavailable',
    );
}

/** Submits the store's subscription if the server may not know it. A failure waits for the next call. */
export function syncEntitlement(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const purchase = await services.billing.getEntitlement().catch(() => null);
    const session = selectSession(getState());
    if (
      purchase &&
      session.status === 'active' &&
      (!purchase.isFinished ||
        getPlanRank(purchase.planId) > getPlanRank(session.user.planId))
    ) {
      await dispatch(submitPurchase(purchase));
    }
  };
}
