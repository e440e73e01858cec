import { createStore } from 'zustand';

export function createToastStore() {
  return createStore(set => ({
    toast: null,
    /** `tone` is 'success', 'accent' or 'danger'. */
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
