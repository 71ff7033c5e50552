import { screen } from '@testing-library/react-native';

import {
  enterText,
  getButton,
  listSheetLabels,
  pressButton,
  pressButtons,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderOwnLog } from '../../../test-utils/renderLogDetail';
import { createTraveler } from '../../../test-utils/testTraveler';

async function renderEditor(typedText?: string) {
  const context = await renderOwnLog({ text: 'Rain agian', visibility: 'public' });
  await pressButtons('Log actions', 'Edit line');
  if (typedText) {
    await enterText('Your line', typedText);
  }
  return context;
}

test('starts from the current text, with Save disabled', async () => {
  await renderEditor();

  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Rain agian');
  expect(getButton('Save')).toBeDisabled();
});

test('Save shows the new text in Log Detail and in Records', async () => {
  await renderEditor('Rain again');

  await pressButton('Save');
  expect(await screen.findByText('Rain again')).toBeOnTheScreen();

  await pressButton('Back');
  expect(getButton(/^Rain again/)).toBeOnTheScreen();
});

test("applies the limit of the log's visibility", async () => {
  await renderEditor('a'.repeat(141));

  expect(getButton('Save')).toBeDisabled();
});

test('keeps text that moderation refuses', async () => {
  await renderEditor('someone@example.com');

  await pressButton('Save');

  expect(await screen.findByText("This line can't be posted")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('someone@example.com');
});

test('is refused when an observation came first', async () => {
  const { log } = await renderEditor('Rain again');
  await (await createTraveler()).observeLog(log.id);

  await pressButton('Save');

  expect(await screen.findByText(/Someone may have read this line/)).toBeOnTheScreen();
});

test('is not offered for a friends log', async () => {
  await renderOwnLog({ visibility: 'friends' });

  await pressButton('Log actions');

  expect(listSheetLabels('button')).toEqual(['Change visibility', 'Delete', 'Cancel']);
});

describe('going back with changes', () => {
  test('can keep editing', async () => {
    await renderEditor('Rain again');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Rain again');
  });

  test('stays on Log Detail when a save that was in flight finishes', async () => {
    await renderEditor('Rain again');
    const releaseRequests = proxy.holdRequests('PATCH /logs/:id');
    await pressButtons('Save', 'Back', 'Discard changes');

    releaseRequests();

    await screen.findByText('Rain again');
    expect(getButton('Back')).toBeOnTheScreen();
  });

  test('can discard them', async () => {
    await renderEditor('Rain again');

    await pressButtons('Back', 'Discard changes');

    expect(await screen.findByText('Rain agian')).toBeOnTheScreen();
  });
});
