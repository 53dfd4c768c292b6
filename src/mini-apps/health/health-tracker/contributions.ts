import moment from 'moment';
import { createTableExport } from '@/features/export/create-table-export';
import { translate } from './locales';
import { vitals } from './schema';

export const exportSource = createTableExport(
  vitals,
  'vitals',
  vitals.at,
  ['Time', 'Measurement', 'Value', 'Diastolic', 'Unit'],
  ({ at, type, value, unit }) => {
    const [first, second = ''] = value.split('/');
    return [
      moment(at).format('YYYY-MM-DD HH:mm'),
      translate(`types.${type}`),
      first,
      second,
      unit,
    ];
  },
);
