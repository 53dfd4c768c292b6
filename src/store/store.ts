import {
  type Action,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi } from './base-api';
import type { Dependencies } from './dependencies';
import { rootReducer, type RootState } from './root-reducer';

export type AppDispatch = ThunkDispatch<RootState, Dependencies, Action>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  Action
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Lets search, Today and reminders follow every mini-app's writes without naming any. */
const invalidateAfterMutation: Middleware = store => next => action => {
  const result = next(action);
  if (
    (action as Action).type ===
    `${baseApi.reducerPath}/executeMutation/fulfilled`
  ) {
    store.dispatch(baseApi.util.invalidateTags(['AnyRecord']));
  }
  return result;
};

export function createStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, invalidateAfterMutation),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
