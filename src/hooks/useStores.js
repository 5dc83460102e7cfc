import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** `{ services, ...stores }` of the running app. */
export const AppContext = createContext(null);

export const useServices = () => use(AppContext).services;

export const useAccountStore = (selector) => useStore(use(AppContext).accountStore, selector);
export const useCatalogStore = (selector) => useStore(use(AppContext).catalogStore, selector);
export const useListStateStore = (selector) => useStore(use(AppContext).listStateStore, selector);
export const useNoticeStore = (selector) => useStore(use(AppContext).noticeStore, selector);
export const usePhotoStore = (selector) => useStore(use(AppContext).photoStore, selector);
export const useSettingsStore = (selector) => useStore(use(AppContext).settingsStore, selector);
export const useUserStore = (selector) => useStore(use(AppContext).userStore, selector);

export const useCatalogIndex = () => useCatalogStore((state) => state.index);
export const useUnit = () => useSettingsStore((state) => state.unit);
export const useUserState = () => useUserStore((state) => state.userState);
export const useStockedIds = () => useUserStore((state) => state.userState.stockedIngredientIds);
export const useIsStocked = (ingredientId) =>
  useUserStore((state) => state.userState.stockedIngredientIds.has(ingredientId));
