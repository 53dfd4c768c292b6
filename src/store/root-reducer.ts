import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from './base-api';

/** A slice adds its state here by module augmentation, then injects itself. */
export interface InjectedSlices {}

export const rootReducer =
  combineSlices(baseApi).withLazyLoadedSlices<InjectedSlices>();

export type RootState = ReturnType<typeof rootReducer>;
