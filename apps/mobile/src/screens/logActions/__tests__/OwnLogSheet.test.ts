import { screen } from '@testing-library/react-native';

import type { CreateLogRequest } from '../../../api/generatedApi';
import {
  dismissSheet,
  findButton,
  getButton,
  pressButton,
  pressButtons,
  selectRadio,
  waitForTextRemoval,
  withinSheet,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderLogAsAuthor, renderOwnLog } from '../../../test-utils/renderLogDetail';
import { createObservedLog, createTraveler } from '../../../test-utils/testTraveler';

const AUTHOR_WARNING = 'Your friends will be able to tell that you wrote this log.';

async function renderVisibilityForm(fields: Partial<CreateLogRequest>, visibility: string) {
  const context = await renderOwnLog(fields);
  await pressButtons('Log actions', 'Change visibility');
  await selectRadio(visibility);
  return context;
}

describe('a change of visibility', () => {
  test('veils a private log that becomes public', async () => {
    await renderVisibilityForm({ visibility: 'private' }, 'Public');

    await pressButtons('Change visibility', 'Back');

    expect(await findButton(/^Rain again.*Veiled$/)).toBeOnTheScreen();
  });

  test('first shows the text and the region that will be shared', async () => {
    const { log } = await renderVisibilityForm({ visibility: 'private' }, 'Public');

    expect(withinSheet().getByText(log.text)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: log.region })).toBeChecked();
    expect(screen.queryByText(AUTHOR_WARNING)).not.toBeOnTheScreen();
  });

  test('can broaden the region', async () => {
    const { traveler, log } = await renderVisibilityForm({ visibility: 'private' }, 'Public');

    await selectRadio('Portugal');
    await pressButton('Change visibility');

    await waitForNetworkIdle();
    expect((await traveler.getLog(log.id)).region).toBe('Portugal');
  });

  test.each([
    ['public', 'Friends'],
    ['friends', 'Public'],
  ] as const)('from %s to %s warns that it reveals the author', async (visibility, choice) => {
    await renderVisibilityForm({ visibility }, choice);

    expect(screen.getByText(AUTHOR_WARNING)).toBeOnTheScreen();
  });

  test('cannot share more than 140 characters', async () => {
    await renderVisibilityForm({ visibility: 'private', text: 'a'.repeat(141) }, 'Friends');

    expect(
      screen.getByText('Only a line of up to 140 characters can be shared.'),
    ).toBeOnTheScreen();
    expect(getButton('Change visibility')).toBeDisabled();
  });

  test('shows a refusal by moderation in the sheet', async () => {
    await renderVisibilityForm({ visibility: 'private', text: 'someone@example.com' }, 'Public');

    await pressButton('Change visibility');

    expect(await withinSheet().findByText("This line can't be posted")).toBeOnTheScreen();
  });

  test('to private keeps the first observer', async () => {
    const author = await createTraveler();
    const log = await createObservedLog(author);
    await renderLogAsAuthor(log, author);
    await pressButtons('Log actions', 'Change visibility');
    await selectRadio('Private');

    await pressButton('Change visibility');

    await waitForTextRemoval('Who can read this?');
    expect(screen.getByText('Appears only in your own records.')).toBeOnTheScreen();
    expect(screen.getByText(`First observed by ${log.firstObserverCode}`)).toBeOnTheScreen();
  });

  test('with a lost response does not leave a public log labelled private', async () => {
    await renderVisibilityForm({ visibility: 'private' }, 'Public');
    proxy.dropResponses('PATCH /logs/:id');
    await pressButton('Change visibility');
    await screen.findByRole('alert');

    await pressButtons('Cancel', 'Back');

    expect(await findButton(/^Rain again.*Veiled$/)).toBeOnTheScreen();
  });
});

describe('a deletion', () => {
  test('returns to Records without the log', async () => {
    const { traveler } = await renderOwnLog();

    await pressButtons('Log actions', 'Delete', 'Delete');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
    expect(await traveler.listOwnLogs()).toEqual([]);
  });

  test('succeeds on a retry after a lost response', async () => {
    await renderOwnLog();
    proxy.dropResponses('DELETE /logs/:id');
    await pressButtons('Log actions', 'Delete', 'Delete');
    await screen.findByRole('alert');
    proxy.clearFaults();

    await pressButton('Delete');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });

  test('that finishes after the traveler has left does not navigate', async () => {
    await renderOwnLog();
    const releaseRequests = proxy.holdRequests('DELETE /logs/:id');
    await pressButtons('Log actions', 'Delete', 'Delete');
    await dismissSheet();
    await pressButtons('Back', 'Traveler', 'Blocked');

    releaseRequests();

    await screen.findByText('Log deleted');
    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
