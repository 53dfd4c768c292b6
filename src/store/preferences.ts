/** Small settings, loaded at start and stored unencrypted. Records belong in the database. */
import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { readJsonItem } from '@/services/storage';
import type { Services } from '@/services/services';
import { baseApi } from './base-api';
import { rootReducer, type RootState } from './root-reducer';
import { type AppThunk, useAppDispatch, useAppSelector } from './store';

export interface Preference<Value> {
  /** Prefixed with its owner's id, such as `json-formatter.indent`. */
  key: string;
  defaultValue: Value;
}

type PreferenceValues = Record<string, unknown>;

export const PREFERENCES_STORAGE_KEY = 'preferences';

const slice = createSlice({
  name: 'preferences',
  initialState: {} as PreferenceValues,
  reducers: {
    mergePreferences: (state, action: PayloadAction<PreferenceValues>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

declare module './root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

const { selectSlice } = slice.injectInto(rootReducer);

export function selectPreference<Value>(
  state: RootState,
  preference: Preference<Value>,
): Value {
  return (
    (selectSlice(state)[preference.key] as Value | undefined) ??
    preference.defaultValue
  );
}

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const values = await readJsonItem<PreferenceValues>(
      services.keyValueStore,
      PREFERENCES_STORAGE_KEY,
    );
    dispatch(slice.actions.mergePreferences(values ?? {}));
  };
}

export function savePreference<Value>(
  preference: Preference<Value>,
  value: Value,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(slice.actions.mergePreferences({ [preference.key]: value }));
    await services.keyValueStore.setItem(
      PREFERENCES_STORAGE_KEY,
      JSON.stringify(selectSlice(getState())),
    );
    // Goals and reminder settings are preferences too.
    dispatch(baseApi.util.invalidateTags(['AnyRecord']));
  };
}

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectPreference(state, preference));
  const setValue = useCallback(
    (newValue: Value) => dispatch(savePreference(preference, newValue)),
    [dispatch, preference],
  );
  return [value, setValue];
}

/** For code without the store, such as a manifest's contributions. */
export async function readStoredPreference<Value>(
  { keyValueStore }: Services,
  preference: Preference<Value>,
): Promise<Value> {
  const values = await readJsonItem<PreferenceValues>(
    keyValueStore,
    PREFERENCES_STORAGE_KEY,
  );
  return (
    (values?.[preference.key] as Value | undefined) ?? preference.defaultValue
  );
}
