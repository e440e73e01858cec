import { useRef, useState } from 'react';
import { useSheetStore } from './useAppState';

/**
 * Returns `[runAction, isRunning]`. A call made while `action` is running is ignored, so a double
 * tap starts nothing twice. A failure opens the error sheet.
 */
export function useExclusiveAction(action) {
  const showError = useSheetStore(state => state.showError);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
