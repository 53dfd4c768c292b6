import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/features/session/session-slice';
import { useIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { invalidateNotes, notesApi } from '../api';
import { useOwnerId } from '../ownership';
import { GUEST_OWNER_ID } from '../schema';
import { selectSyncState, syncNotes } from './sync-slice';

const PUSH_DELAY_MS = 1000;
const RETRY_DELAY_MS = 30_000;

/** Syncs at launch, at sign-in, on foreground, when the connection returns, and after an edit. */
export function NotesSyncTask(): null {
  const dispatch = useAppDispatch();
  const ownerId = useOwnerId();
  const isOnline = useIsOnline();
  const canSync = useSession().status === 'active' && isOnline;
  const isRunning = useAppSelector(state => selectSyncState(state).isRunning);
  const hasFailed = useAppSelector(state => !!selectSyncState(state).error);
  const { currentData: counts } = notesApi.useCountNotesQuery(ownerId, {
    skip: !canSync,
  });
  const hasUnsent = !!counts?.unsent;

  useEffect(() => {
    if (ownerId !== GUEST_OWNER_ID) {
      dispatch(
        notesApi.endpoints.adoptGuestNotes.initiate(ownerId, { track: false }),
      );
    }
    // Cached search results must not outlive their owner's session.
    return () => {
      dispatch(invalidateNotes());
    };
  }, [dispatch, ownerId]);

  useEffect(() => {
    if (!canSync) {
      return;
    }
    dispatch(syncNotes());
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'inactive' && dispatch(syncNotes()),
    );
    return () => subscription.remove();
  }, [dispatch, canSync, ownerId]);

  useEffect(() => {
    if (!canSync || isRunning || !(hasUnsent || hasFailed)) {
      return;
    }
    const timeout = setTimeout(
      () => dispatch(syncNotes()),
      hasFailed ? RETRY_DELAY_MS : PUSH_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, canSync, isRunning, hasUnsent, hasFailed]);

  return null;
}
