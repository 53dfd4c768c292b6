/** The plan table: bundled for the first start, then cached from `GET /plans`. */
import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import bundledPlans from '@/api/plans.generated.json';
import type { Plan } from '@/api/types';
import { readJsonItem } from '@/services/storage';
import { rootReducer } from '@/store/root-reducer';
import type { AppThunk } from '@/store/store';

const CACHE_KEY = 'catalog.plans';

const slice = createSlice({
  name: 'plans',
  initialState: bundledPlans as Plan[],
  reducers: {
    setPlans: (_state, action: PayloadAction<Plan[]>) => action.payload,
  },
});

declare module '@/store/root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

export const selectPlans = slice.injectInto(rootReducer).selectSlice;

export function restorePlans(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const plans = await readJsonItem<Plan[]>(services.keyValueStore, CACHE_KEY);
    if (plans) {
      dispatch(slice.actions.setPlans(plans));
    }
  };
}

/** Keeps the cached table when the server does not answer. */
export function refreshPlans(): AppThunk {
  return async (dispatch, _getState, { http, services }) => {
    const plans = (await http.get<Plan[]>('/plans').catch(() => null))?.data;
    if (Array.isArray(plans)) {
      dispatch(slice.actions.setPlans(plans));
      await services.keyValueStore.setItem(CACHE_KEY, JSON.stringify(plans));
    }
  };
}
