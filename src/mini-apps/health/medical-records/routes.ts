import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MedicalRecord } from './schema';

export type RecordRoutes = {
  RecordList: undefined;
  RecordForm: { record?: MedicalRecord };
  RecordView: { record: MedicalRecord };
};

export type RecordScreenProps<Name extends keyof RecordRoutes> =
  NativeStackScreenProps<RecordRoutes, Name>;
