import { MINUTE_MS, SECOND_MS, type TimeRange } from '@withal/common';
import type { AuthenticationResult } from '../services';
import type { LockSettings } from './queries';
import type { LockEvent, LockState } from './state';

// Android reports 'background' for a picker or a PIN prompt, and nothing more
// if the user presses Home inside it. This limits the resulting exposure.
const SYSTEM_SCREEN_TIMEOUT_MS = MINUTE_MS;

// The longest expected delay between a prompt's success and 'active'.
const PROMPT_DISMISSAL_TIMEOUT_MS = 3 * SECOND_MS;

const createRange = (startAt: number, durationMs: number): TimeRange => ({
  startAt,
  endAt: startAt + durationMs,
});

// A time before startAt is outside, so a clock moved backwards expires a range.
const isInRange = (time: number, range: TimeRange | null): boolean =>
  range !== null && time >= range.startAt && time < range.endAt;

const getGracePeriodMs = (state: LockState): number =>
  (state.settings?.lockGraceSec ?? 0) * SECOND_MS;

const lockApp = (state: LockState): LockState =>
  state.settings?.appLock
    ? { ...state, status: state.prompt ? 'authenticating' : 'locked' }
    : state;

const unlockApp = (state: LockState): LockState => ({
  ...state,
  status: 'unlocked',
  lastOutcome: null,
});

const applySettings = (state: LockState, settings: LockSettings): LockState => {
  const nextState = { ...state, settings };
  if (!settings.appLock) return unlockApp(nextState);
  const isFirstRead = state.settings === null;
  return isFirstRead ? lockApp(nextState) : nextState;
};

const enterBackground = (state: LockState, now: number): LockState => {
  if (state.background) return state;
  // Only iOS reports 'inactive', and its pickers run inside the app. There,
  // 'background' always means that the user has left.
  const exemption = state.appState === 'inactive' ? null : state.exemption;
  return {
    ...state,
    background: { startAt: now, exemption },
    prompt: state.prompt && {
      firstBackgroundAt: state.prompt.firstBackgroundAt ?? now,
    },
  };
};

const enterForeground = (state: LockState, now: number): LockState => {
  if (!state.background) return state;
  const { startAt, exemption } = state.background;
  const gracePeriod = createRange(startAt, getGracePeriodMs(state));
  const isExempt = now >= startAt && isInRange(now, exemption);
  const nextState = { ...state, background: null };
  return isExempt || isInRange(now, gracePeriod)
    ? nextState
    : lockApp(nextState);
};

const applyAppState = (
  state: LockState,
  appState: string,
  now: number,
): LockState => {
  switch (appState) {
    case 'background':
      return { ...enterBackground(state, now), appState };
    case 'active':
      return { ...enterForeground(state, now), appState };
    default:
      return { ...state, appState };
  }
};

const startPrompt = (state: LockState): LockState => ({
  ...state,
  status: state.status === 'locked' ? 'authenticating' : state.status,
  lastOutcome: null,
  prompt: state.prompt ?? {
    firstBackgroundAt: state.background?.startAt ?? null,
  },
});

// A suspended app receives the result only on its return, when someone else
// may hold the device.
const isPromptExpired = (state: LockState, now: number): boolean => {
  const firstBackgroundAt = state.prompt?.firstBackgroundAt ?? now;
  const timeoutMs = Math.max(SYSTEM_SCREEN_TIMEOUT_MS, getGracePeriodMs(state));
  return !isInRange(now, createRange(firstBackgroundAt, timeoutMs));
};

const applyPromptSuccess = (state: LockState, now: number): LockState => ({
  ...(state.status === 'authenticating' ? unlockApp(state) : state),
  prompt: null,
  // The 'active' that follows the prompt must not lock the app again.
  background: state.background && {
    startAt: now,
    exemption: createRange(now, PROMPT_DISMISSAL_TIMEOUT_MS),
  },
});

// No exemption applies: on Android, cancelling the PIN prompt and pressing Home
// during it produce the same events.
const applyPromptFailure = (
  state: LockState,
  lastOutcome: LockState['lastOutcome'],
): LockState =>
  state.status === 'authenticating'
    ? { ...state, status: 'locked', lastOutcome, prompt: null }
    : { ...state, prompt: null };

const endPrompt = (
  state: LockState,
  result: AuthenticationResult,
  now: number,
): LockState => {
  if (!state.prompt) return state;
  if (result !== 'success') return applyPromptFailure(state, result);
  return isPromptExpired(state, now)
    ? applyPromptFailure(state, 'cancelled')
    : applyPromptSuccess(state, now);
};

/** No transition starts a prompt, so AppState changes cannot cause a loop. */
export const reduceLockState = (
  state: LockState,
  event: LockEvent,
): LockState => {
  switch (event.type) {
    case 'settingsLoaded':
      return applySettings(state, event.settings);
    case 'settingsLoadFailed':
      // The previous settings can be stale: the lock may just have been enabled.
      return { ...state, status: 'loadFailed', settings: null };
    case 'appStateChanged':
      return applyAppState(state, event.appState, event.now);
    case 'promptStarted':
      return startPrompt(state);
    case 'promptEnded':
      return endPrompt(state, event.result, event.now);
    case 'exemptionStarted':
      return {
        ...state,
        exemption: createRange(event.now, SYSTEM_SCREEN_TIMEOUT_MS),
      };
    case 'exemptionEnded':
      return { ...state, exemption: null };
    case 'lockRequested':
      return lockApp(state);
  }
};
