import { check, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it('reports a permission that can still be requested as undetermined', async () => {
  check.mockResolvedValue('denied');
  expect(await permissions.checkPermission('camera')).toBe('undetermined');
});

it('reports a refused request as denied', async () => {
  request.mockResolvedValue('denied');
  expect(await permissions.requestPermission('camera')).toBe('denied');
});
