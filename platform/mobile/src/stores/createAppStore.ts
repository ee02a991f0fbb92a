import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a store of UI state that resetAppStores returns to initialState. */
export const createAppStore = <State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> => {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
};

export const resetAppStores = (): void => {
  for (const resetStore of resetCallbacks) resetStore();
};
