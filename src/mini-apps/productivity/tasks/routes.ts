import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Task } from './schema';

export type TaskRoutes = {
  TaskList: undefined;
  TaskForm: { task: Task; isNew?: boolean };
};

export type TaskScreenProps<Name extends keyof TaskRoutes> =
  NativeStackScreenProps<TaskRoutes, Name>;
