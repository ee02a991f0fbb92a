import { createAppStore } from './createAppStore';

export const useTabBarStore = createAppStore({ isVisible: false });
