import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { advanceTimers } from './app';

// Android pauses the activity for its PIN prompt, pickers and share sheet. iOS
// presents them inside the app, and only its prompt changes AppState.
const SEQUENCES = Platform.select({
  ios: {
    homeScreen: { opening: ['inactive', 'background'], closing: ['active'] },
    prompt: { opening: ['inactive'], closing: ['active'] },
    picker: { opening: [], closing: [] },
  },
  android: {
    homeScreen: { opening: ['background'], closing: ['active'] },
    prompt: { opening: ['background'], closing: ['active'] },
    picker: { opening: ['background'], closing: ['active'] },
  },
});

type SystemScreen = keyof typeof SEQUENCES;

// The mock in React Native's Jest preset discards its listeners.
const listeners = new Set<(appState: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

const emitAppStates = async (appStates: string[]) => {
  for (const appState of appStates) {
    await act(async () => {
      AppState.currentState = appState;
      for (const listener of [...listeners]) listener(appState);
    });
  }
  await advanceTimers();
};

/** Emits the platform's AppState values for a screen that covers the app. */
export const openSystemScreen = (name: SystemScreen) =>
  emitAppStates(SEQUENCES[name].opening);

export const closeSystemScreen = (name: SystemScreen) =>
  emitAppStates(SEQUENCES[name].closing);

/** Leaves the app, advances the device clock by durationMs, and returns. */
export const backgroundApp = async (device, durationMs = 0) => {
  await openSystemScreen('homeScreen');
  device.clock.advanceTime(durationMs);
  await closeSystemScreen('homeScreen');
};

/** Has no effect on iOS. */
export const pressAndroidBack = async () => {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers();
};
