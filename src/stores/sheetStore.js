import { createStore } from 'zustand';
import { describeError } from '../i18n';
import { isCancellation } from '../utils/errors';

/** Holds the one open bottom sheet. SheetHost maps its name to a component. */
export function createSheetStore({ onOpen }) {
  let lastSheetId = 0;
  return createStore((set, get) => ({
    sheet: null,

    /** Resolves to the value that the sheet closes with, or undefined if it is dismissed. */
    openSheet(name, props = {}) {
      get().sheet?.close();
      onOpen();
      const id = ++lastSheetId;
      return new Promise(resolve => {
        const close = result => {
          set(({ sheet }) => ({ sheet: sheet?.id === id ? null : sheet }));
          resolve(result);
        };
        set({ sheet: { id, name, props, close } });
      });
    },

    /** Closes the open sheet if it is the one called `name`. */
    dismissSheet(name) {
      if (get().sheet?.name === name) {
        get().sheet.close();
      }
    },

    showError(error) {
      if (!isCancellation(error)) {
        get().openSheet('error', describeError(error));
      }
    },
  }));
}
