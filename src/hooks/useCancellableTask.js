import { useEffect, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { isCancellation } from '../utils/errors';

const PROGRESS_INTERVAL = 80;
const IDLE_STATE = { isRunning: false, progress: null, error: null };

/**
 * Runs one long `task({ signal, onProgress })` at a time and cancels it when the screen closes.
 * `startTask(task)` resolves to whether the task completed.
 */
export function useCancellableTask() {
  const controllerRef = useRef(null);
  const [state, setState] = useState(IDLE_STATE);
  const reportProgress = useThrottledCallback(
    progress => setState(previous => (previous.isRunning ? { ...previous, progress } : previous)),
    PROGRESS_INTERVAL,
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(task) {
    if (controllerRef.current) {
      return false;
    }
    controllerRef.current = new AbortController();
    setState({ ...IDLE_STATE, isRunning: true });
    try {
      await task({ signal: controllerRef.current.signal, onProgress: reportProgress });
      reportProgress.flush();
      setState(previous => ({ ...previous, isRunning: false }));
      return true;
    } catch (error) {
      setState({ ...IDLE_STATE, error: isCancellation(error) ? null : error });
      return false;
    } finally {
      reportProgress.cancel();
      controllerRef.current = null;
    }
  }

  return { ...state, startTask, cancelTask: () => controllerRef.current?.abort() };
}
