import { screen, waitFor } from '@testing-library/react-native';

import type { CreateLogRequest } from '../../../api/generatedApi';
import { createSignedInDevice, setOnline } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  listTexts,
  pressButton,
  pressButtons,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderFromTab, renderTab } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

const FEBRUARY_FULL_MOON = '2025-02-12T20:00:00Z';

async function renderCalendar(...logs: Partial<CreateLogRequest>[]) {
  const traveler = await createTraveler();
  for (const fields of logs) {
    await traveler.createLog(fields);
  }
  return renderFromTab('Records', 'Calendar', { traveler });
}

test('opens on today and cannot move past this month', async () => {
  await renderCalendar();

  expect(getButton('Friday, March 14, Full moon')).toBeSelected();
  expect(getButton('Next month')).toBeDisabled();
  expect(await screen.findByText('Nothing written on this day.')).toBeOnTheScreen();
});

test('marks a written day and lists only its logs when it is selected', async () => {
  await renderCalendar(
    { text: 'Line of today' },
    { text: 'Line of Monday', writtenAt: '2025-03-03T20:00:00Z' },
  );

  await pressButton(/^Monday, March 3, .*, 1 log$/);

  await waitFor(() => expect(listTexts(/^Line of/)).toEqual(['Line of Monday']));
});

test('marks the date at the location of writing', async () => {
  await renderCalendar({ writtenAt: '2025-02-28T15:30:00Z', utcOffsetMinutes: 540 });

  expect(await findButton(/^Saturday, March 1, .*, 1 log$/)).toBeOnTheScreen();
});

test('shows the written days of the previous month', async () => {
  await renderCalendar({ writtenAt: FEBRUARY_FULL_MOON });

  await pressButton('Previous month');

  expect(await findButton('Wednesday, February 12, Full moon, 1 log')).toBeOnTheScreen();
});

test('lists only the same phase of earlier lunations under "Under this moon before"', async () => {
  await renderCalendar(
    { text: 'Line of today' },
    { text: 'Line of the last full moon', writtenAt: FEBRUARY_FULL_MOON },
    { text: 'Line of the last new moon', writtenAt: '2025-02-28T01:00:00Z' },
  );

  expect(await screen.findByText('1 moon ago')).toBeOnTheScreen();
  expect(listTexts(/^Line of|^Under/)).toEqual([
    'Line of today',
    'Under this moon before',
    'Line of the last full moon',
  ]);
});

test('unmarks a day whose only log is deleted', async () => {
  await renderCalendar({ text: 'Line of today' });

  await pressButtons('Log actions', 'Delete', 'Delete');

  expect(await findButton('Friday, March 14, Full moon')).toBeOnTheScreen();
});

test("starts the week on the device's first weekday", async () => {
  const device = await createSignedInDevice(await createTraveler(), { firstWeekday: 1 });

  await renderFromTab('Records', 'Calendar', { device });

  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});

test('Try again loads the marks too after a failed load', async () => {
  const { traveler } = await renderTab('Records');
  await traveler.createLog();
  proxy.failRequests('*');
  await pressButton('Calendar');
  await waitForNetworkIdle();
  proxy.clearFaults();

  await pressButton('Try again');

  expect(await findButton('Friday, March 14, Full moon, 1 log')).toBeOnTheScreen();
});

describe('offline', () => {
  async function renderOfflineCalendar(logCount: number) {
    const traveler = await createTraveler();
    await traveler.createLogs(logCount, { writtenAt: '2025-03-03T20:00:00Z' });
    await traveler.createLog({ text: 'Line of today' });
    const { device } = await renderTab('Records', { traveler });
    await setOnline(device, false);
    await pressButton('Calendar');
  }

  test('marks and lists the days of the cached logs', async () => {
    await renderOfflineCalendar(1);

    await pressButton(/^Monday, March 3, .*, 1 log$/);

    await waitFor(() => expect(listTexts(/^Line /)).toEqual(['Line 1']));
  });

  test('does not call a day empty when older logs are not cached', async () => {
    await renderOfflineCalendar(20);
    await screen.findByText('Line of today');

    await pressButton(/^Saturday, March 1,/);

    expect(await screen.findByText("This will load when you're back online.")).toBeOnTheScreen();
  });
});
