import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { createJsonResponse } from '../test-utils/faultProxy';
import { getButton, listTexts, pressButton, scrollToRow } from '../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../test-utils/network';
import { closeApp, countCommits, renderFromTab, renderTab } from '../test-utils/renderApp';
import { renderSharedLog } from '../test-utils/renderLogDetail';
import { createFriend, createTraveler } from '../test-utils/testTraveler';

function listHostElements(root = screen.UNSAFE_root) {
  return root.findAll((element) => typeof element.type === 'string');
}

/**
 * Returns the native views, on every mounted screen, that React rendered during `runAction`. A
 * render gives a view a new props object, even when no value in it has changed.
 */
async function recordRenderedViews(runAction: () => Promise<void>) {
  await waitForNetworkIdle();
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await runAction();
  await waitForNetworkIdle();
  return listHostElements().filter((element) => !previousProps.has(element.props));
}

describe('a keystroke in Write', () => {
  function typeText(text: string) {
    return fireEventAsync.changeText(screen.getByLabelText('Your line'), text);
  }

  test('renders only the field and the counter', async () => {
    await renderTab('Write');
    await typeText('Rai');

    const views = await recordRenderedViews(() => typeText('Rain'));

    expect(views.map((view) => view.props['aria-label'])).toEqual([
      'Your line',
      '4 of 2000 characters',
    ]);
  });

  test('commits once', async () => {
    await renderTab('Write');
    await typeText('Rai');

    const commitCount = await countCommits(() => typeText('Rain'));

    expect(commitCount).toBe(1);
  });

  test('that makes the draft valid renders Post too', async () => {
    await renderTab('Write');

    const views = await recordRenderedViews(() => typeText('R'));

    const labels = views.flatMap(
      ({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? [],
    );
    expect(labels).toEqual(['Post', 'Your line', '1 of 2000 characters']);
    expect(views.length).toBeLessThanOrEqual(8);
  });
});

test('a like renders one of the cards in Sky', async () => {
  const traveler = await createTraveler();
  await (await createFriend(traveler)).createLogs(8, { visibility: 'friends' });
  await renderFromTab('Sky', /^Line 5,/, { traveler });

  const views = await recordRenderedViews(() => pressButton('Like, 0 likes'));

  const feed = screen.getByTestId('feed-list', { includeHiddenElements: true });
  const cardTexts = within(feed).getAllByText(/^Line \d$/, { includeHiddenElements: true });
  const renderedCardTexts = cardTexts.filter((text) => views.includes(text));
  expect(cardTexts).toHaveLength(8);
  expect(renderedCardTexts.map((text) => text.props.children)).toEqual(['Line 5']);
});

test('a like commits once or twice', async () => {
  await renderSharedLog();

  const commitCount = await countCommits(() => fireEventAsync.press(getButton('Like, 0 likes')));

  expect([1, 2]).toContain(commitCount);
});

test('a selection in the calendar renders only the previous and the new day', async () => {
  await renderFromTab('Records', 'Calendar');

  const views = await recordRenderedViews(() => pressButton(/^Monday, March 3,/));

  const renderedDayNumbers = screen.getAllByText(/^\d+$/).filter((text) => views.includes(text));
  expect(renderedDayNumbers.map((text) => text.props.children)).toEqual([3, 14]);
});

test.each([0, 2500])(
  'Records with 5,000 logs mounts about a screenful at row %i',
  async (rowIndex) => {
    const traveler = await createTraveler();
    const log = await traveler.createLog();
    // One page stands for the 250 that a traveler would load by scrolling.
    const items = Array.from({ length: 5000 }, (_, index) => ({
      ...log,
      id: `log-${index}`,
      text: `Line ${index}`,
    }));
    proxy.interceptRequests('GET /records/mine', async () =>
      createJsonResponse(200, { items, nextCursor: null }),
    );
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    await renderTab('Records', { traveler });

    await scrollToRow('record-list', rowIndex);

    const mountedTexts = listTexts(/^Line \d+$/);
    expect(mountedTexts.length).toBeGreaterThanOrEqual(7);
    expect(mountedTexts.length).toBeLessThanOrEqual(20);
    expect(mountedTexts.includes('Line 0')).toBe(rowIndex === 0);
    await closeApp();
    // A page of this size exceeds the limit of the stored cache.
    expect(new Set(consoleWarn.mock.calls.flat())).toEqual(
      new Set(['write of key moonline.cache failed: storage_failed']),
    );
    consoleWarn.mockRestore();
  },
);
