import { SECOND_MS, type TimeRange } from '@withal/common';
import type { AuthenticationResult } from '../services';
import type { LockSettings } from './queries';

export type LockStatus =
  'loading' | 'loadFailed' | 'locked' | 'authenticating' | 'unlocked';

export type LockState = {
  status: LockStatus;
  /** Null while status is 'loading' or 'loadFailed'. */
  settings: LockSettings | null;
  /** Why the last prompt left the app locked. */
  lastOutcome: Exclude<AuthenticationResult, 'success'> | null;
  /** The last value of React Native's AppState. */
  appState: string;
  /** Set from 'background' until the next 'active'. */
  background: {
    startAt: number;
    /** A return within this range does not lock, whatever the grace period. */
    exemption: TimeRange | null;
  } | null;
  /** Set while any of the app's authentication prompts is pending. */
  prompt: { firstBackgroundAt: number | null } | null;
  /** Set while one of the app's pickers or its share sheet is open. */
  exemption: TimeRange | null;
};

/** `now` is epoch milliseconds. */
export type LockEvent =
  | { type: 'settingsLoaded'; settings: LockSettings }
  | { type: 'settingsLoadFailed' }
  | { type: 'appStateChanged'; appState: string; now: number }
  | { type: 'promptStarted' }
  | { type: 'promptEnded'; result: AuthenticationResult; now: number }
  | { type: 'exemptionStarted'; now: number }
  | { type: 'exemptionEnded' }
  | { type: 'lockRequested' };

export const INITIAL_LOCK_STATE: LockState = {
  status: 'loading',
  settings: null,
  lastOutcome: null,
  appState: 'active',
  background: null,
  prompt: null,
  exemption: null,
};

/**
 * Also true in the background while still unlocked, because the first frame
 * after a return is drawn before the 'active' event is handled.
 */
export const isContentHidden = (state: LockState): boolean =>
  state.status !== 'unlocked' ||
  (state.settings?.appLock === true && state.background !== null);

export const PROMPT_RESULT_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Briefly true when 'active' precedes the prompt's result. If it stays true for
 * PROMPT_RESULT_TIMEOUT_MS, Android has dropped the prompt, and the user has to
 * restart the app.
 */
export const isPromptPendingAfterReturn = (state: LockState): boolean =>
  state.prompt !== null &&
  state.prompt.firstBackgroundAt !== null &&
  state.background === null;
