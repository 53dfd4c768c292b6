import { Config } from 'react-native-config';
import { readAppConfig } from './app-config';

jest.mock('react-native-config', () => ({ Config: {} }));

it('refuses a release address without HTTPS', () => {
  Config.API_URL = 'http://api.sundry.test';
  expect(() => readAppConfig()).toThrow('https://');
});

it("prefers the build setting to the debug entry's default", () => {
  Config.API_URL = 'http://localhost:9000/';
  expect(readAppConfig('http://127.0.0.1:8000').apiUrl).toBe(
    'http://localhost:9000',
  );
});
