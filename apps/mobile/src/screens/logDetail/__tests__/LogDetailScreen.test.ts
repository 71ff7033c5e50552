import { fireEventAsync, screen } from '@testing-library/react-native';

import { tapNotification } from '../../../test-utils/devices';
import { getButton, pressButton, queryButton } from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderTab } from '../../../test-utils/renderApp';
import {
  renderLogAsAuthor,
  renderLogAsReader,
  renderOwnLog,
  renderSharedLog,
} from '../../../test-utils/renderLogDetail';
import {
  createFriend,
  createObservedLog,
  createTraveler,
  createTravelers,
  hideByReports,
} from '../../../test-utils/testTraveler';

const COMMENT_LABEL = 'Leave a comment';
const MUSIC_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

test('shows the text, region, phase, date and first observer, and no author code', async () => {
  const { author, log } = await renderSharedLog();

  expect(screen.getByText(log.text)).toBeOnTheScreen();
  expect(screen.getByText(log.region)).toBeOnTheScreen();
  expect(screen.getByText('Full moon · Mar 14, 2025')).toBeOnTheScreen();
  expect(screen.getByText(`First observed by ${log.firstObserverCode}`)).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(author.code))).not.toBeOnTheScreen();
});

test('a friends log names its author and takes comments', async () => {
  const traveler = await createTraveler();
  const friend = await createFriend(traveler);

  await renderLogAsReader(await friend.createLog({ visibility: 'friends' }), traveler);

  expect(screen.getByText(`Shared with friends by ${friend.code}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT_LABEL)).toBeOnTheScreen();
});

describe("the author's own log", () => {
  test('stays veiled when it is opened, and has no comment box', async () => {
    await renderOwnLog({ visibility: 'public' });

    expect(screen.getByText('Stays veiled until another traveler opens it.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen();
  });

  test('shows all 2,000 characters when private, and has no comment box', async () => {
    const { log } = await renderOwnLog({ visibility: 'private', text: 'a'.repeat(2000) });

    expect(screen.getByText(log.text)).not.toHaveProp('numberOfLines');
    expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen();
  });

  test('shows its like count without a like button', async () => {
    const [author, reader] = await createTravelers(2);
    const log = await createObservedLog(author);
    await reader.sendRequest(`PUT /logs/${log.id}/like`);

    await renderLogAsAuthor(log, author);

    expect(screen.getByText('1 like')).toBeOnTheScreen();
    expect(queryButton(/^Like/)).not.toBeOnTheScreen();
  });

  test('says that it is hidden after three reports', async () => {
    const author = await createTraveler();
    const log = await createObservedLog(author);
    await hideByReports('log', log.id);

    await renderLogAsAuthor(log, author);

    expect(screen.getByText(/^Hidden from other travelers/)).toBeOnTheScreen();
  });

  test('keeps the date of Seoul when it is read in Los Angeles', async () => {
    await renderOwnLog({ writtenAt: '2024-12-31T15:30:00Z', utcOffsetMinutes: 540 });

    expect(screen.getByText(/Jan 1, 2025$/)).toBeOnTheScreen();
  });
});

describe('a log that was deleted after Sky loaded', () => {
  async function renderDeletedLog() {
    const author = await createTraveler();
    const log = await createObservedLog(author);
    await renderTab('Sky');
    await author.deleteLog(log.id);
    await pressButton(/^Rain again/);
    await screen.findByText('No longer available');
  }

  test('shows neither its text nor its actions', async () => {
    await renderDeletedLog();

    expect(screen.queryByText('Rain again')).not.toBeOnTheScreen();
    expect(queryButton('Log actions')).not.toBeOnTheScreen();
  });

  test('leaves Sky', async () => {
    await renderDeletedLog();

    await pressButton('Back');

    expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
  });
});

test('a friends log that has become public and veiled loses its text in Sky', async () => {
  const traveler = await createTraveler();
  const friend = await createFriend(traveler);
  const log = await friend.createLog({ visibility: 'friends' });
  await renderTab('Sky', { traveler });
  await friend.sendRequest(`PATCH /logs/${log.id}`, { visibility: 'public' });
  await pressButton(/^Rain again/);
  await screen.findByText('No longer available');

  await pressButton('Back');

  expect(screen.queryByText(log.text)).not.toBeOnTheScreen();
});

test('retries a log that is not cached and failed to load', async () => {
  const { traveler, device } = await renderTab('Sky');
  const log = await traveler.createLog();
  proxy.failRequests('GET /logs/:id');
  await tapNotification(device, log.id);
  await screen.findByText("This didn't load");
  proxy.clearFaults();

  await pressButton('Try again');

  expect(await screen.findByText(log.text)).toBeOnTheScreen();
});

describe('music', () => {
  test('opens in the in-app browser', async () => {
    const { device } = await renderSharedLog({ musicUrl: MUSIC_URL });

    await pressButton('Listen on YouTube');

    expect(device.linkOpener.openedUrls).toEqual([MUSIC_URL]);
  });

  test('explains that the phone has no browser', async () => {
    const { device } = await renderSharedLog({ musicUrl: MUSIC_URL });
    device.linkOpener.shouldFail = true;

    await pressButton('Listen on YouTube');

    expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  async function renderLogWithPhoto() {
    const author = await createTraveler();
    const photoUrl = await author.uploadPhoto();
    const log = await createObservedLog(author, { photoUrl, photoDescription: 'A wet street' });
    return { photoUrl, ...(await renderLogAsReader(log)) };
  }

  test("loads from the server with the reader's token", async () => {
    const { photoUrl, traveler } = await renderLogWithPhoto();

    expect(getButton('A wet street')).toBeBusy();
    expect(screen.getByTestId('log-photo').props.source).toMatchObject([
      { uri: proxy.url + photoUrl, headers: { Authorization: `Bearer ${traveler.token}` } },
    ]);
  });

  test('can be retried after it failed to load', async () => {
    await renderLogWithPhoto();
    await fireEventAsync(screen.getByTestId('log-photo'), 'error', {
      nativeEvent: { error: '503' },
    });

    await pressButton("The photo didn't load. Tap to try again.");

    expect(screen.getByTestId('log-photo')).toBeOnTheScreen();
  });

  test('opens full screen and closes again', async () => {
    await renderLogWithPhoto();

    await pressButton('A wet street');
    expect(screen.queryByText('Rain again')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('A wet street')).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.getByText('Rain again')).toBeOnTheScreen();
  });
});
