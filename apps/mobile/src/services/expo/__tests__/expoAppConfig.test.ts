import Constants from 'expo-constants';

import { readAppConfig } from '../expoAppConfig';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: null } }));

test('prefers the configured API address to the Metro host', () => {
  Constants.expoConfig = {
    version: '1.2.3',
    hostUri: '192.168.0.12:8081',
    extra: { apiUrl: 'https://api.example.com', operatorEmail: 'help@example.com' },
  };

  expect(readAppConfig()).toEqual({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
    operatorEmail: 'help@example.com',
  });
});

test.each([
  ['192.168.0.12:8081', 'http://192.168.0.12:3000'],
  ['laptop.local', 'http://laptop.local:3000'],
  ['[fd00::12]:8081', 'http://[fd00::12]:3000'],
])('derives the dev API address from hostUri %s', (hostUri, expectedApiUrl) => {
  Constants.expoConfig = { version: '1.2.3', hostUri, extra: {} };

  expect(readAppConfig().apiUrl).toBe(expectedApiUrl);
});

test('names the missing setting when there is no address and no Metro host', () => {
  Constants.expoConfig = { version: '1.2.3', extra: {} };

  expect(readAppConfig).toThrow('MOONLINE_API_URL');
});
