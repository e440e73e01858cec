import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Provides the result of createAppState. */
export const AppStateContext = createContext(null);

export const useAdapters = () => useContext(AppStateContext).adapters;
export const useServices = () => useContext(AppStateContext).services;

export const useToastStore = selector => useStore(useContext(AppStateContext).toastStore, selector);
export const useSheetStore = selector => useStore(useContext(AppStateContext).sheetStore, selector);
export const useTapStore = selector => useStore(useContext(AppStateContext).tapStore, selector);
export const useBrowseStore = selector =>
  useStore(useContext(AppStateContext).browseStore, selector);
export const useReviewsStore = selector =>
  useStore(useContext(AppStateContext).reviewsStore, selector);
export const useEntitlementStore = selector =>
  useStore(useContext(AppStateContext).entitlementStore, selector);
