import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createExpoAppLifecycle } from '../expoAppLifecycle';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('hides the splash screen on request', () => {
  createExpoAppLifecycle().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('reads AppState %s as %s', (appState, expectedState) => {
  AppState.currentState = appState;

  expect(createExpoAppLifecycle().getState()).toBe(expectedState);
});

test('reports a state change', () => {
  const listener = jest.fn();
  createExpoAppLifecycle().subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(listener.mock.calls).toEqual([['background']]);
});
