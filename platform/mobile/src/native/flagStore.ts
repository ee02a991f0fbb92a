import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '@withal/core/services';

/** Uses the library's default store, which iOS excludes from backups. */
export const createFlagStore = (): FlagStore => ({
  getFlag: (name) => AsyncStorage.getItem(name),
  setFlag: (name, value) => AsyncStorage.setItem(name, value),
  clearFlags: () => AsyncStorage.clear(),
});
