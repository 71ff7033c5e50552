import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  listTexts,
  pressButton,
  pressButtons,
  queryButton,
  selectSegment,
  withinSheet,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderFromTab, renderTab } from '../../../test-utils/renderApp';
import {
  createObservedLog,
  createTraveler,
  createTravelers,
  hideByReports,
} from '../../../test-utils/testTraveler';

async function renderOwnLogs(...texts: string[]) {
  const traveler = await createTraveler();
  for (const text of texts) {
    await traveler.createLog({ text, visibility: 'private' });
  }
  return renderTab('Records', { traveler });
}

async function searchLogs(searchText: string) {
  await pressButton('Search your lines');
  await enterText('Search your lines', searchText);
}

test.each([
  ['Mine', 'Every line you write is kept here.'],
  ['Saved', 'Save a log to keep it here.'],
  ['Observed by me', 'Open a veiled log to become its first observer.'],
])('an empty %s says "No logs yet" with a hint', async (segment, expectedHint) => {
  await renderTab('Records');

  await selectSegment(segment);

  expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

describe('Mine', () => {
  test('labels each log with who can read it', async () => {
    const traveler = await createTraveler();
    await traveler.createLog({ text: 'One', visibility: 'private' });
    await traveler.createLog({ text: 'Two', visibility: 'friends' });
    await traveler.createLog({ text: 'Three', visibility: 'public' });
    await createObservedLog(traveler, { text: 'Four' });
    await hideByReports('log', (await createObservedLog(traveler, { text: 'Five' })).id);

    await renderTab('Records', { traveler });

    expect(await findButton(/^One,.*Private$/)).toBeOnTheScreen();
    expect(getButton(/^Two,.*Friends$/)).toBeOnTheScreen();
    expect(getButton(/^Three,.*Veiled$/)).toBeOnTheScreen();
    expect(getButton(/^Four,.*First observed by \w{4}$/)).toBeOnTheScreen();
    expect(getButton(/^Five,.*Hidden$/)).toBeOnTheScreen();
  });

  test('lists the latest written first, under a heading for each month', async () => {
    const traveler = await createTraveler();
    await traveler.createLog({ text: 'Line of today' });
    await traveler.createLog({ text: 'Line sent late', writtenAt: '2025-02-10T20:00:00Z' });

    await renderTab('Records', { traveler });

    await screen.findByText('Line of today');
    expect(listTexts(/^Line|2025$/)).toEqual([
      'March 2025',
      'Line of today',
      'February 2025',
      'Line sent late',
    ]);
  });

  test.each([
    ['Visibility', 'Who can read this?'],
    ['Delete', 'Delete this log?'],
  ])('the swipe action %s opens its sheet', async (actionLabel, expectedTitle) => {
    await renderOwnLogs('Rain again');

    await fireEventAsync.press(screen.getByText(actionLabel, { includeHiddenElements: true }));

    expect(withinSheet().getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("deletes a log from its row's visible button", async () => {
    await renderOwnLogs('Rain again');

    await pressButtons('Log actions', 'Delete', 'Delete');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });

  test('retries a failed first load', async () => {
    proxy.failRequests('GET /records/mine');
    await renderOwnLogs('Rain again');
    proxy.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByText('Rain again')).toBeOnTheScreen();
  });
});

test("Observed by me lists a log that was just opened, without its author's actions", async () => {
  const log = await (await createTraveler()).createLog();
  await renderFromTab('Sky', /^unobserved/);
  await pressButtons('Open', 'Back', 'Records');

  await selectSegment('Observed by me');

  expect(await screen.findByText(log.text)).toBeOnTheScreen();
  expect(queryButton('Log actions')).not.toBeOnTheScreen();
});

test('Saved drops a log that is unsaved in Log Detail', async () => {
  const [traveler, author] = await createTravelers(2);
  await traveler.sendRequest(`PUT /logs/${(await createObservedLog(author)).id}/save`);
  await renderTab('Records', { traveler });
  await selectSegment('Saved');

  await pressButtons(/^Rain again/, 'Saved', 'Back');

  expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
});

describe('search', () => {
  test.each([
    ['RAIN', '- Rain again'],
    ['달', '- 달빛이 밝다'],
    ['%', '- 100% sure'],
  ])('%s finds only "%s"', async (searchText, expectedText) => {
    await renderOwnLogs('- Rain again', '- 달빛이 밝다', '- 100% sure');

    await searchLogs(searchText);

    await waitFor(() => expect(JSON.stringify(proxy.requests)).toContain('searchText='));
    await waitForNetworkIdle();
    expect(listTexts(/^- /)).toEqual([expectedText]);
  });

  test('finds a log beyond the loaded pages', async () => {
    await renderOwnLogs('The oldest', ...Array(20).fill('A later line'));

    await searchLogs('oldest');

    expect(await screen.findByText('The oldest')).toBeOnTheScreen();
  });

  test('says when no line matches', async () => {
    await renderOwnLogs('Rain again');

    await searchLogs('snow');

    expect(await screen.findByText('No line matches')).toBeOnTheScreen();
  });

  test('filters the cached logs while offline', async () => {
    const { device } = await renderOwnLogs('- Rain again', '- Snow');
    await setOnline(device, false);

    await searchLogs('snow');

    expect(listTexts(/^- /)).toEqual(['- Snow']);
  });

  test('shows every log again when it is closed', async () => {
    await renderOwnLogs('Rain again');
    await searchLogs('snow');

    await pressButton('Close search');

    expect(await screen.findByText('Rain again')).toBeOnTheScreen();
  });
});
