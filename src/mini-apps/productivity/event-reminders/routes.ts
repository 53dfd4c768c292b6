import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarEvent } from './schema';

export type EventRoutes = {
  EventList: undefined;
  EventForm: { event?: CalendarEvent };
};

export type EventScreenProps<Name extends keyof EventRoutes> =
  NativeStackScreenProps<EventRoutes, Name>;
