import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'lineset-flush-outbox';
const MINIMUM_INTERVAL_MINUTES = 15;

let isTaskRunning = false;

export const isBackgroundTaskRunning = () => isTaskRunning;

/**
 * Schedules `runTask` to run periodically while the app is in the background. Call it while
 * the entry module loads: the system can start the JavaScript runtime without mounting any view.
 * @param {() => Promise<unknown>} runTask
 */
export function registerBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    isTaskRunning = true;
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      isTaskRunning = false;
    }
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
