import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Habit } from './schema';

export type HabitRoutes = {
  HabitList: undefined;
  HabitDetail: { id: string };
  HabitForm: { habit?: Habit };
};

export type HabitScreenProps<Name extends keyof HabitRoutes> =
  NativeStackScreenProps<HabitRoutes, Name>;
