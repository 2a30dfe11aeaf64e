import { runBackgroundTasks } from '../../test/fakeBackgroundTask';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';

async function enableTask(task: () => Promise<void>) {
  expoBackgroundScheduler.defineTask(task);
  await expoBackgroundScheduler.enable();
}

it("registers the task at Android's shortest interval, in minutes", async () => {
  await enableTask(() => Promise.resolve());
  expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
});

it('reports success when the task resolves', async () => {
  await enableTask(() => Promise.resolve());
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
});

it('reports failure when the task rejects', async () => {
  await enableTask(() => Promise.reject(new Error('request failed')));
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
});

it('does not run a disabled task', async () => {
  const task = jest.fn(() => Promise.resolve());
  await enableTask(task);
  await expoBackgroundScheduler.disable();
  await runBackgroundTasks();
  expect(task).not.toHaveBeenCalled();
});
