import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { runCleanup } from '../../cleanup/service.ts';
import { runEntryPoint } from '../../test-utils/processes.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const EMPTY_QUEUE = 'The review queue is empty.';
const api = setUpTestApi();

async function createHiddenTarget(targetType: 'log' | 'comment') {
  const [author, viewer] = await api.createTravelers(2);
  const log = await author.createLog({ photoUrl: await author.uploadPhoto() });
  await viewer.observeLog(log.id);
  const target = targetType === 'log' ? log : await author.createComment(log.id);
  await api.createReports(targetType, target.id, 3);

  async function isTargetVisible(traveler = viewer) {
    const path = targetType === 'log' ? `/logs/${log.id}` : `/logs/${log.id}/comments`;
    return (await traveler.sendRequest('GET', path)).bytes.includes(target.text);
  }
  return { author, target, isTargetVisible };
}

describe.each(['log', 'comment'] as const)('a hidden %s', (targetType) => {
  test('is listed with its author, reasons and text', async () => {
    const { author, target } = await createHiddenTarget(targetType);

    const output = await api.runReviewCommand('list');

    expect(output.split('\n')).toEqual(
      expect.arrayContaining([
        `${targetType} ${target.id} (hidden)`,
        `  author      ${author.code}`,
        '  reasons     abuse, abuse, abuse',
        `  text        ${target.text}`,
      ]),
    );
  });

  test('leaves the queue and is visible after restore', async () => {
    const { target, isTargetVisible } = await createHiddenTarget(targetType);

    await api.runReviewCommand('restore', targetType, target.id);

    expect(await isTargetVisible()).toBe(true);
    expect(await api.runReviewCommand('list')).toBe(EMPTY_QUEUE);
  });

  test('is queued but not hidden by reports that follow restore', async () => {
    const { target, isTargetVisible } = await createHiddenTarget(targetType);
    await api.runReviewCommand('restore', targetType, target.id);

    await api.createReports(targetType, target.id, 3);

    expect(await isTargetVisible()).toBe(true);
    expect(await api.runReviewCommand('list')).toContain(`${target.id} (visible)`);
  });

  test('is erased by remove', async () => {
    const { author, target, isTargetVisible } = await createHiddenTarget(targetType);

    await api.runReviewCommand('remove', targetType, target.id);

    expect(await isTargetVisible(author)).toBe(false);
    expect(await api.runReviewCommand('list')).toBe(EMPTY_QUEUE);
  });
});

test("lists the path of a log's photo", async () => {
  await createHiddenTarget('log');
  const [fileName] = await api.listPhotoFiles();

  expect(await api.runReviewCommand('list')).toContain(
    join(api.storageEnvironment.MEDIA_DIRECTORY, fileName),
  );
});

test("removes a removed log's photo in the next clean-up", async () => {
  const { target } = await createHiddenTarget('log');

  await api.runReviewCommand('remove', 'log', target.id);
  await runCleanup(api.dependencies);

  expect(await api.listPhotoFiles()).toEqual([]);
});

test('neither lists nor removes a log that is now private', async () => {
  const { author, target } = await createHiddenTarget('log');

  await author.updateLog(target.id, { visibility: 'private' });

  expect(await api.runReviewCommand('list')).toBe(EMPTY_QUEUE);
  await expect(api.runReviewCommand('remove', 'log', target.id)).rejects.toThrow('not found');
});

test('records each action with its operator', async () => {
  const { author, target } = await createHiddenTarget('log');
  const commands = [
    ['restore', 'log', target.id],
    ['ban', author.code],
  ];
  for (const command of commands) {
    await api.runReviewCommand(...command);
  }

  expect((await api.runReviewCommand('history')).split('\n')).toEqual([
    expect.stringContaining(`tester restore log ${target.id}`),
    expect.stringContaining(`tester ban traveler ${author.code}`),
  ]);
});

test.each([
  [['publish'], 'Unknown command'],
  [['remove', 'log', '42'], 'Expected "log" or "comment", then one id'],
  [['ban'], 'code must have 4 characters'],
  [['ban', 'KKKK'], 'traveler was not found'],
])('refuses the arguments %j', async (args, expectedMessage) => {
  await expect(api.runReviewCommand(...args)).rejects.toThrow(expectedMessage);
});

test('prints the queue when the entry point has no arguments', async () => {
  const result = await runEntryPoint(['src/reviewReports.ts'], api.storageEnvironment);

  expect(result).toMatchObject({ exitCode: 0, stdout: `${EMPTY_QUEUE}\n` });
});
