import { useState } from 'react';
import { useShowToast } from '@/components/Toast';
import {
  purchasePlan,
  type PurchaseStatus,
  restorePurchase,
} from '@/features/billing/purchase-thunks';
import { useSession } from '@/features/session/session-slice';
import type { PaidPlanId } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/store';
import { useTranslate } from '../locales';

export type NoticeStatus = Exclude<PurchaseStatus, 'confirmed'>;

interface Purchase {
  /** How the last attempt ended, until the user's plan changes. */
  status: NoticeStatus | null;
  isSheetOpen: boolean;
  isBuying: boolean;
  isRestoring: boolean;
  openSheet(): void;
  closeSheet(): void;
  buyPlan(planId: PaidPlanId): Promise<void>;
  restorePlan(): Promise<void>;
}

export function usePurchase(onConfirmed?: () => void): Purchase {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const { user } = useSession();
  const [phase, setPhase] = useState<
    'idle' | 'reviewing' | 'buying' | 'restoring'
  >('idle');
  const [status, setStatus] = useState<NoticeStatus | null>(null);

  const [lastPlanId, setLastPlanId] = useState(user?.planId);
  if (lastPlanId !== user?.planId) {
    setLastPlanId(user?.planId);
    setStatus(null);
  }

  const showResult = (result: PurchaseStatus, successMessage: string): void => {
    setPhase('idle');
    setStatus(result === 'confirmed' ? null : result);
    if (result === 'confirmed') {
      haptics.playFeedback('success');
      showToast({ message: successMessage });
      onConfirmed?.();
    }
  };

  return {
    status,
    isSheetOpen: phase === 'reviewing' || phase === 'buying',
    isBuying: phase === 'buying',
    isRestoring: phase === 'restoring',
    openSheet() {
      setStatus(null);
      setPhase('reviewing');
    },
    closeSheet: () => setPhase('idle'),
    async buyPlan(planId) {
      if (user) {
        setPhase('buying');
        showResult(
          await dispatch(purchasePlan(planId, user.id)),
          t('purchased'),
        );
      }
    },
    async restorePlan() {
      setPhase('restoring');
      showResult(await dispatch(restorePurchase()), t('restored'));
    },
  };
}
