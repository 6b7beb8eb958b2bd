import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { ApiError } from '../api/errors';

const TASK_NAME = 'nextbay-fetch-notifications';
const MIN_INTERVAL_MINUTES = 15;

export function defineTask(fetchUpdates) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await fetchUpdates();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function registerTask() {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function unregisterTask() {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
