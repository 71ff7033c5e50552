import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  listTexts,
  pressButton,
  pressButtons,
  scrollToRow,
} from '../../../test-utils/interactions';
import {
  proxy,
  waitForNetworkIdle,
  waitForPendingRequestCount,
  waitForRealtimeConnection,
} from '../../../test-utils/network';
import { renderTab, restartApp } from '../../../test-utils/renderApp';
import {
  renderLogAsAuthor,
  renderLogAsReader,
  renderSharedLog,
} from '../../../test-utils/renderLogDetail';
import {
  createObservedLog,
  createTraveler,
  createTravelers,
  hideByReports,
} from '../../../test-utils/testTraveler';

const COMMENT_LABEL = 'Leave a comment';
const CREATE_ROUTE = 'POST /logs/:id/comments';
const LIST_ROUTE = 'GET /logs/:id/comments';

async function postComment(text: string) {
  await enterText(COMMENT_LABEL, text);
  await pressButton('Send comment');
}

async function renderComments(count: number) {
  const [author, commenter] = await createTravelers(2);
  const log = await createObservedLog(author);
  for (let number = 1; number <= count; number += 1) {
    await commenter.createComment(log.id, `Comment ${number}`);
  }
  await renderLogAsReader(log);
}

describe('the list', () => {
  test('says when it is empty', async () => {
    await renderSharedLog();

    expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
  });

  test('is oldest first', async () => {
    await renderComments(3);

    await waitFor(() =>
      expect(listTexts(/^Comment/)).toEqual(['Comment 1', 'Comment 2', 'Comment 3']),
    );
  });

  test('loads the next page near its end', async () => {
    await renderComments(21);

    await scrollToRow('comment-list', 13);

    expect(await screen.findByText('Comment 21')).toBeOnTheScreen();
  });

  test('labels the author of the log "Writer", without a code', async () => {
    const author = await createTraveler();
    const log = await createObservedLog(author);
    await author.createComment(log.id);

    await renderLogAsReader(log);

    expect(await screen.findByText('Writer')).toBeOnTheScreen();
    expect(screen.queryByText(author.code)).not.toBeOnTheScreen();
  });

  test('stays readable to the author of a log that is now private, without the box', async () => {
    const author = await createTraveler();
    const log = await createObservedLog(author);
    await (await createTraveler()).createComment(log.id, 'Same here');
    await author.sendRequest(`PATCH /logs/${log.id}`, { visibility: 'private' });

    await renderLogAsAuthor(log, author);

    expect(await screen.findByText('Same here')).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen();
  });

  test('marks a hidden comment for its author', async () => {
    const [author, commenter] = await createTravelers(2);
    const log = await createObservedLog(author);
    await hideByReports('comment', (await commenter.createComment(log.id)).id);

    await renderLogAsReader(log, commenter);

    expect(await screen.findByText(/^Hidden from other travelers/)).toBeOnTheScreen();
  });
});

describe('a new comment', () => {
  test("moves from the box to the list, under the traveler's code", async () => {
    const { traveler } = await renderSharedLog();

    await postComment('Same here');

    expect(await screen.findByText('Same here')).toBeOnTheScreen();
    expect(screen.getByText(traveler.code)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('');
  });

  test("is sent by the keyboard's Send key", async () => {
    await renderSharedLog();
    const field = screen.getByLabelText(COMMENT_LABEL);

    await userEvent.type(field, 'Same here', { submitEditing: true });

    // With the default `submitBehavior`, a multiline field inserts a line break and emits no event.
    expect(field).toHaveProp('submitBehavior', 'blurAndSubmit');
    expect(await screen.findByText('Same here')).toBeOnTheScreen();
  });

  test('is counted on the card in Sky', async () => {
    await renderSharedLog();

    await postComment('Same here');

    await pressButton('Back');
    expect(await findButton(/^Rain again.*1 comment$/)).toBeOnTheScreen();
  });

  test('cannot be sent at 141 characters', async () => {
    await renderSharedLog();

    await enterText(COMMENT_LABEL, 'a'.repeat(141));

    expect(screen.getByText('141/140')).toBeOnTheScreen();
    expect(getButton('Send comment')).toBeDisabled();
  });

  test('stays in the box when moderation refuses it', async () => {
    await renderSharedLog();

    await postComment('someone@example.com');

    expect(await screen.findByText("This line can't be posted")).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('someone@example.com');
  });

  test('needs a connection', async () => {
    const { device } = await renderSharedLog();
    await setOnline(device, false);

    await postComment('Same here');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test('is still in the box after the traveler leaves and returns', async () => {
    await renderSharedLog();
    await enterText(COMMENT_LABEL, 'Same h');

    await pressButtons('Back', /^Rain again/);

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Same h');
  });

  test('is stored once when it is sent again after a lost response and a restart', async () => {
    const { author, log, device } = await renderSharedLog();
    proxy.dropResponses(CREATE_ROUTE);
    await postComment('Same here');
    await screen.findByRole('alert');
    proxy.clearFaults();
    await restartApp(device);
    await pressButton(/^Rain again/);
    await waitForRealtimeConnection();

    await pressButtons('Send comment', 'Back');

    await waitForNetworkIdle();
    expect(getButton(/^Rain again.*1 comment$/)).toBeOnTheScreen();
    expect((await author.getLog(log.id)).commentCount).toBe(1);
  });

  test('appears when it is sent while the list is still loading', async () => {
    await createObservedLog(await createTraveler());
    await renderTab('Sky');
    const { waitUntilHeld, releaseResponse } = proxy.holdNextResponse(LIST_ROUTE);
    await pressButton(/^Rain again/);
    await act(waitUntilHeld);
    await postComment('Same here');
    await waitForPendingRequestCount(1);

    releaseResponse();

    await waitForNetworkIdle();
    expect(await screen.findByText('Same here')).toBeOnTheScreen();
  });

  test('appears when the list had failed to load', async () => {
    proxy.failRequests(LIST_ROUTE);
    await renderSharedLog();
    await screen.findByText("This didn't load");
    proxy.clearFaults();

    await postComment('Same here');

    expect(await screen.findByText('Same here')).toBeOnTheScreen();
  });
});
