import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@adapters/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const runDefinedTask = () => defineTask.mock.lastCall[1]();

test('registers the task that it defined, at the shortest interval', () => {
  registerBackgroundTask(jest.fn());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success after the work resolves', async () => {
  const runTask = jest.fn().mockResolvedValue();
  registerBackgroundTask(runTask);

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('reports failure when the work rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  registerBackgroundTask(jest.fn().mockRejectedValue(new Error('Keychain is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
