import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { rootReducer } from './root-reducer';
import { useAppSelector } from './store';

const slice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

declare module './root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

export const { setOnline } = slice.actions;
export const { selectIsOnline } = slice.injectInto(rootReducer).selectors;

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
