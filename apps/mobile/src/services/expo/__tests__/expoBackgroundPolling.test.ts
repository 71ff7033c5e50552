import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundPollingTask, expoBackgroundPolling } from '../expoBackgroundPolling';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.spyOn(console, 'warn').mockImplementation();

function createTask(run = jest.fn()) {
  defineBackgroundPollingTask(run);
  const [name, execute] = defineTask.mock.lastCall;
  return { name, execute };
}

test('registers the defined task with a 15-minute interval', async () => {
  const task = createTask();

  await expoBackgroundPolling.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(task.name, { minimumInterval: 15 });
});

test('unregisters the task when disabled', async () => {
  const task = createTask();

  await expoBackgroundPolling.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(task.name);
});

test('reports success after a completed poll', async () => {
  const task = createTask(jest.fn().mockResolvedValue(undefined));

  await expect(task.execute()).resolves.toBe(BackgroundTaskResult.Success);
});

test('reports failure after a rejected poll', async () => {
  const task = createTask(jest.fn().mockRejectedValue(new Error('timeout')));

  await expect(task.execute()).resolves.toBe(BackgroundTaskResult.Failed);
});
