import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  // In minutes. The operating system decides the actual interval.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** Runs `task` whenever the operating system wakes the app. On Android that includes a terminated app. */
export function registerBackgroundFetch(task) {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  // A failed run, such as one without a connection, is made up for by the next.
  async function runTask(taskId) {
    await Promise.allSettled([task()]);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finishTask(taskId) : runTask(taskId)));
  // `configure` rejects when the user has turned off Background App Refresh, which the app works without.
  Promise.allSettled([BackgroundFetch.configure(OPTIONS, runTask, finishTask)]);
}
