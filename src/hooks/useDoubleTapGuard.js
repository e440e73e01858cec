import { useLayoutEffect } from 'react';
import { useTapStore } from './useAppState';

/** Blocks a double tap's second touch whenever `controlsKey` changes, as new controls appear. */
export function useDoubleTapGuard(controlsKey) {
  const blockRepeatTap = useTapStore(state => state.blockRepeatTap);
  useLayoutEffect(blockRepeatTap, [controlsKey, blockRepeatTap]);
}
