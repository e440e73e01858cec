import { useLayoutEffect } from 'react';
import { useTapStore } from './useAppState';

/** Absorbs a double tap's second touch whenever `controlsKey` changes, as new controls appear. */
export function useDoubleTapShield(controlsKey) {
  const raiseShield = useTapStore(state => state.raiseShield);
  useLayoutEffect(raiseShield, [controlsKey, raiseShield]);
}
