import type { Database } from '@withal/core/database';
import {
  getLockSettings,
  INITIAL_LOCK_STATE,
  isContentHidden,
  reduceLockState,
  type LockEvent,
} from '@withal/core/lock';
import { createAppStore } from './createAppStore';

/** resetAppStores returns it to 'loading', so a restart never stays unlocked. */
export const useLockStore = createAppStore(INITIAL_LOCK_STATE);

export const dispatchLockEvent = (event: LockEvent): void =>
  useLockStore.setState((state) => reduceLockState(state, event), true);

export const isLockCoverVisible = (): boolean =>
  isContentHidden(useLockStore.getState());

/** Call it at launch and after each write of the lock settings. */
export const loadLockSettings = (database: Database): Promise<void> =>
  getLockSettings(database).then(
    (settings) => dispatchLockEvent({ type: 'settingsLoaded', settings }),
    () => dispatchLockEvent({ type: 'settingsLoadFailed' }),
  );
