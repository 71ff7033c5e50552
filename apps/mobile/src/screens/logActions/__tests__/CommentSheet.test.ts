import { screen } from '@testing-library/react-native';

import {
  listSheetLabels,
  pressButton,
  pressButtons,
  submitReport,
} from '../../../test-utils/interactions';
import { waitForNetworkIdle } from '../../../test-utils/network';
import { renderLogAsAuthor, renderLogAsReader } from '../../../test-utils/renderLogDetail';
import { createObservedLog, createTravelers } from '../../../test-utils/testTraveler';

async function renderCommentSheet(viewer: 'reader' | 'commenter' | 'log author') {
  const [author, commenter] = await createTravelers(2);
  const log = await createObservedLog(author);
  await commenter.createComment(log.id);
  if (viewer === 'log author') {
    await renderLogAsAuthor(log, author);
  } else {
    await renderLogAsReader(log, viewer === 'commenter' ? commenter : undefined);
  }
  await pressButton('Comment actions');
}

test.each([
  ['reader', ['Report', 'Block author', 'Cancel']],
  ['commenter', ['Delete', 'Cancel']],
  ['log author', ['Report', 'Block author', 'Delete', 'Cancel']],
] as const)('the %s can choose from %j', async (viewer, expectedLabels) => {
  await renderCommentSheet(viewer);

  expect(listSheetLabels('button')).toEqual(expectedLabels);
});

test.each([
  ['a report', () => submitReport('Abuse or harassment')],
  ['a block', () => pressButtons('Block author', 'Block')],
  ['a deletion', () => pressButtons('Delete', 'Delete')],
])('%s removes the comment and keeps the log open', async (_name, removeComment) => {
  await renderCommentSheet('log author');

  await removeComment();

  await waitForNetworkIdle();
  expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
  expect(screen.getByText('Rain again')).toBeOnTheScreen();
});
