import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Meal } from './schema';

export type MealRoutes = { MealList: undefined; MealForm: { meal?: Meal } };

export type MealScreenProps<Name extends keyof MealRoutes> =
  NativeStackScreenProps<MealRoutes, Name>;
