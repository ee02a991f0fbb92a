import { Linking, PixelRatio } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { SystemSettings } from '../services';

export const createSystemSettings = (): SystemSettings => ({
  uses24HourClock,
  getFontScale: () => PixelRatio.getFontScale(),
  openAppSettings: () => Linking.openSettings(),
});
