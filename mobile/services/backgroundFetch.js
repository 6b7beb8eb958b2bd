import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'nextbay-fetch-notifications';
const MIN_INTERVAL_MINUTES = 15;

export function defineTask(fetchNotifications) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await fetchNotifications();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export function registerTask() {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function unregisterTask() {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
