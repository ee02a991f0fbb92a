import { createStore } from 'zustand';

/** revision increases with every write. Queries reload when it changes. */
export const revisionStore = createStore(() => ({ revision: 0 }));

export const invalidateQueries = (): void =>
  revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
