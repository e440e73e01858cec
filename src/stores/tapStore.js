import { createStore } from 'zustand';

/** A change within this time of a touch counts as its result. */
const TAP_EFFECT_WINDOW = 700;

/** Remembers the last touch, so that the second half of a double tap can be absorbed there. */
export function createTapStore() {
  let lastTouch = null;
  return createStore(set => ({
    /** The `{ x, y }` to cover, or null. */
    shieldedPoint: null,
    recordTouch(point) {
      lastTouch = { point, time: Date.now() };
    },
    /** Call when different controls appear where the user may just have tapped. */
    raiseShield() {
      if (lastTouch !== null && Date.now() - lastTouch.time < TAP_EFFECT_WINDOW) {
        set({ shieldedPoint: { ...lastTouch.point } });
      }
    },
    lowerShield: () => set({ shieldedPoint: null }),
  }));
}
