import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services';

export const createHaptics = (): Haptics => ({
  playLightImpact: () => trigger('impactLight'),
});
