import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import type { User } from '@/api/types';
import { rootReducer } from '@/store/root-reducer';
import { useAppSelector } from '@/store/store';

/** An expired session keeps its user, so that open screens and their typed text stay as they are. */
export type Session =
  | { status: 'guest'; user: null }
  | { status: 'active' | 'expired'; user: User };

const GUEST_SESSION = { status: 'guest', user: null } as Session;

const slice = createSlice({
  name: 'session',
  initialState: GUEST_SESSION,
  reducers: {
    setUser: (_state, action: PayloadAction<User>): Session => ({
      status: 'active',
      user: action.payload,
    }),
    expireSession: ({ user }): Session =>
      user ? { status: 'expired', user } : GUEST_SESSION,
    clearSession: () => GUEST_SESSION,
  },
});

declare module '@/store/root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

export const { setUser, expireSession, clearSession } = slice.actions;
export const selectSession = slice.injectInto(rootReducer).selectSlice;

export function useSession(): Session {
  return useAppSelector(selectSession);
}
