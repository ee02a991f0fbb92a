import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../../platform/mobile/src/App';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const FRAME_MS = 17;
// A query's result can mount a component that starts the next query.
const SETTLE_FRAME_COUNT = 5;

/** Advances timers, not the device clock, and applies the resulting renders. */
export const advanceTimers = async (durationMs = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
};

/** Launches the app on the device. Timers are fake until the test ends. */
export const renderApp = async (device) => {
  jest.useFakeTimers();
  render(createElement(App, { services: device }));
  await advanceTimers();
};

/** Simulates a process kill and a cold start. */
export const relaunchApp = async (device) => {
  await device.sqlExecutor.close();
  screen.unmount();
  await advanceTimers();
  await renderApp(device);
};

export const pressControl = async (role: string, name: string | RegExp) => {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
  await advanceTimers();
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

export const openTab = (name: string) => pressControl(TAB_ROLE, name);

/** Replaces the text of the input with this label. */
export const enterText = async (label: string | RegExp, text: string) => {
  const input = screen.getByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
  await advanceTimers();
};
