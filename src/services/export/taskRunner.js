import { throwIfAborted } from '../../utils/errors';
import { yieldToEventLoop } from '../../utils/eventLoop';

/** Wraps `onProgress` for work that makes no native calls, and so would otherwise never yield. */
export function addYield(onProgress) {
  return fraction => {
    onProgress(fraction);
    return yieldToEventLoop();
  };
}

/**
 * Returns `runTask(name, work)` for `tasks`, each `{ name, step, duration }` and run in that order.
 * `work` receives `reportProgress(taskFraction)`, which throws once `signal` is aborted.
 */
export function createTaskRunner(tasks, { signal, onProgress }) {
  const totalDuration = tasks.reduce((sum, task) => sum + task.duration, 0);
  let completedDuration = 0;

  return async function runTask(name, work) {
    const { step, duration } = tasks.find(task => task.name === name);
    function reportProgress(taskFraction) {
      throwIfAborted(signal);
      onProgress({ step, fraction: (completedDuration + taskFraction * duration) / totalDuration });
    }

    reportProgress(0);
    await yieldToEventLoop();
    throwIfAborted(signal);
    const result = await work(reportProgress);
    reportProgress(1);
    completedDuration += duration;
    return result;
  };
}
