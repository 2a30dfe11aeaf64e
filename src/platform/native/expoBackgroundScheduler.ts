import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundScheduler } from '../pushGateway';

const TASK_NAME = 'fetch-pushes';
/** The shortest that Android allows. iOS chooses its own times. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundScheduler: BackgroundScheduler = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  enable: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  disable: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
