import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { selectSession } from '@/features/session/session-slice';
import { AppError, type ErrorDetails, getErrorDetails } from '@/lib/errors';
import { rootReducer } from '@/store/root-reducer';
import type { AppThunk } from '@/store/store';
import { invalidateNotes } from '../api';
import type { SyncReply } from './apply-reply';
import { runSync, type SyncProgress } from './run-sync';

interface SyncState {
  isRunning: boolean;
  /** A sync was requested while one was running. */
  isRequested: boolean;
  progress?: SyncProgress;
  error?: ErrorDetails;
}

const slice = createSlice({
  name: 'notesSync',
  initialState: { isRunning: false, isRequested: false } as SyncState,
  reducers: {
    updateSyncState: (state, action: PayloadAction<Partial<SyncState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

declare module '@/store/root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

const { updateSyncState } = slice.actions;
export const selectSyncState = slice.injectInto(rootReducer).selectSlice;

/** Runs one sync at a time for the signed-in user. It never rejects. */
export function syncNotes(): AppThunk {
  return async (
    dispatch,
    getState,
    { database, services, http, credentials },
  ) => {
    const { status, user } = selectSession(getState());
    if (status !== 'active') {
      return;
    }
    if (selectSyncState(getState()).isRunning) {
      dispatch(updateSyncState({ isRequested: true }));
      return;
    }
    const { token } = credentials;
    const assertSameSession = (): void => {
      if (credentials.token !== token) {
        throw new AppError('session_changed');
      }
    };
    let error: ErrorDetails | undefined;
    dispatch(updateSyncState({ isRunning: true, isRequested: false, error }));
    try {
      await runSync({
        database,
        keyValueStore: services.keyValueStore,
        ownerId: user.id,
        async sendRequest(request) {
          assertSameSession();
          // The explicit token keeps these notes from being sent as a user who signs in meanwhile.
          const { data } = await http.post<SyncReply>('/sync/notes', request, {
            headers: { Authorization: `Bearer ${token}` },
          });
          assertSameSession();
          return data;
        },
        onProgress(progress) {
          dispatch(updateSyncState({ progress }));
          dispatch(invalidateNotes());
        },
      });
    } catch (thrown) {
      if (!(thrown instanceof AppError)) {
        services.crashReporter.reportError(thrown);
      }
      error = getErrorDetails(thrown);
    }
    dispatch(updateSyncState({ isRunning: false, progress: undefined, error }));
    if (selectSyncState(getState()).isRequested) {
      await dispatch(syncNotes());
    }
  };
}
