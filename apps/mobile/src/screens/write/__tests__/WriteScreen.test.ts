import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSignedInDevice, dumpStorage, setLifecycleState } from '../../../test-utils/devices';
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderTab, restartApp } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';
import { colors } from '../../../theme/colors';

const MUSIC_URL = 'https://youtu.be/abcdefghijk';
const CRISIS_OFFER = /someone is there to listen/;

test("starts empty and private, under today's phase", async () => {
  await renderTab('Write');

  expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
  expect(screen.getByText('0/2000')).toBeOnTheScreen();
  expect(screen.getByText('Full moon')).toBeOnTheScreen();
  expect(getButton('Post')).toBeDisabled();
});

describe('the limit', () => {
  test.each([
    ['Public', 140],
    ['Friends', 140],
    ['Private', 2000],
  ])('%s disables Post and colors the counter above %i characters', async (visibility, limit) => {
    await renderTab('Write');
    await selectRadio(visibility);

    await enterText('Your line', 'a'.repeat(limit + 1));

    expect(getButton('Post')).toBeDisabled();
    expect(screen.getByText(`${limit + 1}/${limit}`)).toHaveStyle({ color: colors.danger });
  });

  test('a switch to private enables Post for 141 characters', async () => {
    await renderTab('Write');
    await selectRadio('Public');
    await enterText('Your line', 'a'.repeat(141));

    await selectRadio('Private');

    expect(getButton('Post')).toBeEnabled();
  });

  test('counts an emoji sequence as one character', async () => {
    await renderTab('Write');
    await selectRadio('Public');

    await enterText('Your line', '🏳️‍🌈'.repeat(140));

    expect(screen.getByText('140/140')).toBeOnTheScreen();
    expect(getButton('Post')).toBeEnabled();
  });

  test('text with nothing visible cannot be posted', async () => {
    await renderTab('Write');

    await enterText('Your line', ' \u200B\u3164');

    expect(getButton('Post')).toBeDisabled();
  });
});

test('echoes typed text unchanged, so that Hangul composition works', async () => {
  const typedText = ' 한 '.normalize('NFD');
  await renderTab('Write');

  await enterText('Your line', typedText);

  expect(screen.getByLabelText('Your line')).toHaveProp('value', typedText);
});

describe('the draft', () => {
  test('keeps its text, visibility, photo and link across a restart', async () => {
    const { device } = await renderTab('Write');
    await enterText('Your line', 'Half a thought');
    await selectRadio('Friends');
    await pressButtons('Photo', 'Music');
    await enterText('YouTube link', MUSIC_URL);

    await restartApp(device);

    await openTab('Write');
    expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Half a thought');
    expect(screen.getByRole('radio', { name: 'Friends' })).toBeChecked();
    expect(getButton('Remove photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('YouTube link')).toHaveDisplayValue(MUSIC_URL);
  });

  test('is stored while the traveler types', async () => {
    const { device } = await renderTab('Write');

    await enterText('Your line', 'Half a thought');

    await waitFor(() => expect(dumpStorage(device)).toContain('Half a thought'));
  });

  test('is stored at once when the app leaves the foreground', async () => {
    const { device } = await renderTab('Write');
    await fireEventAsync.changeText(screen.getByLabelText('Your line'), 'Half a thought');

    await setLifecycleState(device, 'inactive');

    expect(dumpStorage(device)).toContain('Half a thought');
  });
});

describe('the crisis offer', () => {
  test.each([
    ['US', /988/, 'tel:988'],
    [null, /Find A Helpline/, 'https://findahelpline.com'],
  ])('opens the line for country %s', async (countryCode, buttonName, expectedUrl) => {
    const device = await createSignedInDevice(await createTraveler(), { countryCode });
    await renderTab('Write', { device });
    await enterText('Your line', 'I want to die');

    await pressButton(buttonName);

    expect(device.linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  test('sends nothing and does not block Post', async () => {
    await renderTab('Write');

    await enterText('Your line', 'I want to die');
    await waitForNetworkIdle();

    expect(screen.getByText(CRISIS_OFFER)).toBeOnTheScreen();
    expect(getButton('Post')).toBeEnabled();
    expect(JSON.stringify(proxy.requests)).not.toContain('die');
  });

  test('is announced to screen readers', async () => {
    await renderTab('Write');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterText('Your line', 'I want to die');

    expect(announce.mock.calls).toEqual([[expect.stringMatching(CRISIS_OFFER)]]);
  });

  test('stays dismissed while the traveler keeps typing', async () => {
    await renderTab('Write');
    await enterText('Your line', 'I want to die');

    await pressButton('Dismiss');
    await enterText('Your line', 'I want to die tonight');

    expect(screen.queryByText(CRISIS_OFFER)).not.toBeOnTheScreen();
  });

  test('does not appear for ordinary sadness', async () => {
    await renderTab('Write');

    await enterText('Your line', 'I miss her so much');

    expect(screen.queryByText(CRISIS_OFFER)).not.toBeOnTheScreen();
  });
});
