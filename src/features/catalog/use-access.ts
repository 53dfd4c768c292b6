import type { PlanId } from '@/api/types';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/store';
import { useSession } from '../session/session-slice';
import { canOpenMiniApp, computeEffectivePlanId } from './access';
import { selectPlans } from './plans-slice';

export function useEffectivePlanId(): PlanId {
  const { clock } = useServices();
  return computeEffectivePlanId(useSession().user, clock.getNow());
}

export function useCanOpenMiniApp(miniAppId: string): boolean {
  return canOpenMiniApp(
    useAppSelector(selectPlans),
    useEffectivePlanId(),
    miniAppId,
  );
}
