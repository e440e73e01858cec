import { createStore } from 'zustand';

/** A change within this time of a touch counts as its result. */
const TAP_EFFECT_WINDOW = 700;

/** Remembers the last touch, so that the second half of a double tap can be ignored there. */
export function createTapStore() {
  let lastTouch = null;
  return createStore(set => ({
    /** The `{ x, y }` to cover, or null. */
    blockedPoint: null,
    recordTouch(point) {
      lastTouch = { point, time: Date.now() };
    },
    /** Call when different controls appear where the user may just have tapped. */
    blockRepeatTap() {
      if (lastTouch !== null && Date.now() - lastTouch.time < TAP_EFFECT_WINDOW) {
        set({ blockedPoint: { ...lastTouch.point } });
      }
    },
    unblockTaps: () => set({ blockedPoint: null }),
  }));
}
