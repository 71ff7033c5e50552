import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { expoLinkOpener } from '../expoLinkOpener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('opens an HTTPS link in the in-app browser', async () => {
  await expoLinkOpener.openUrl('https://example.com/');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['tel:109', 'mailto:help@example.com'])('passes %s to the system', async (url) => {
  await expoLinkOpener.openUrl(url);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test.each([
  ['https://example.com/', openBrowserAsync],
  ['tel:109', Linking.openURL],
])('rejects when no app handles %s', async (url, openNativeUrl) => {
  openNativeUrl.mockRejectedValueOnce(new Error('No matching activity'));

  await expect(expoLinkOpener.openUrl(url)).rejects.toThrow('No matching activity');
});

test('opens the system settings of the app', async () => {
  await expoLinkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
