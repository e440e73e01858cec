import { createStore } from 'zustand';

const INITIAL_POSITION = { filter: 'all', order: 'rank', pageIndex: 0 };

/** The contact sheet's filter, order and page, which Compare follows and updates. */
export function createBrowseStore() {
  return createStore(set => ({
    ...INITIAL_POSITION,
    setFilter: filter => set({ filter, pageIndex: 0 }),
    setOrder: order => set({ order, pageIndex: 0 }),
    setPageIndex: pageIndex => set({ pageIndex }),
    resetPosition: () => set(INITIAL_POSITION),
  }));
}
