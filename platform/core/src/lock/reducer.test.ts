import { describe, expect, it } from 'vitest';
import {
  INITIAL_LOCK_STATE,
  isContentHidden,
  isPromptPendingAfterReturn,
  reduceLockState,
  type LockEvent,
  type LockSettings,
  type LockState,
} from '.';
import type { AuthenticationResult } from '../services';

type EventName =
  | 'active'
  | 'inactive'
  | 'background'
  | 'settingsLoadFailed'
  | 'promptStarted'
  | 'exemptionStarted'
  | 'exemptionEnded'
  | 'lockRequested'
  | AuthenticationResult;

/** A number moves the clock by that many milliseconds. */
type Step = EventName | number;

const createEvent = (name: EventName, now: number): LockEvent => {
  switch (name) {
    case 'active':
    case 'inactive':
    case 'background':
      return { type: 'appStateChanged', appState: name, now };
    case 'exemptionStarted':
      return { type: name, now };
    case 'settingsLoadFailed':
    case 'promptStarted':
    case 'exemptionEnded':
    case 'lockRequested':
      return { type: name };
    default:
      return { type: 'promptEnded', result: name, now };
  }
};

const applySteps = (initialState: LockState, steps: Step[]): LockState => {
  let state = initialState;
  let now = Date.parse('2027-01-08T15:00:00Z');
  for (const step of steps) {
    if (typeof step === 'number') now += step;
    else state = reduceLockState(state, createEvent(step, now));
  }
  return state;
};

const loadSettings = (
  state: LockState,
  overrides: Partial<LockSettings> = {},
) =>
  reduceLockState(state, {
    type: 'settingsLoaded',
    settings: { appLock: true, lockGraceSec: 0, ...overrides },
  });

const createLaunchState = (settings?: Partial<LockSettings>) =>
  loadSettings(INITIAL_LOCK_STATE, settings);

const createUnlockedState = (settings?: Partial<LockSettings>) =>
  applySteps(createLaunchState(settings), ['promptStarted', 'success']);

describe('launch', () => {
  it('hides content until the settings have loaded', () => {
    expect(isContentHidden(INITIAL_LOCK_STATE)).toBe(true);
  });

  it('locks when the lock is on, whatever the grace period', () => {
    expect(createLaunchState({ lockGraceSec: 300 }).status).toBe('locked');
  });

  it('shows content when the lock is off', () => {
    expect(isContentHidden(createLaunchState({ appLock: false }))).toBe(false);
  });

  it('hides content after a failed read of the settings', () => {
    const state = applySteps(INITIAL_LOCK_STATE, ['settingsLoadFailed']);

    expect(state.status).toBe('loadFailed');
    expect(isContentHidden(state)).toBe(true);
  });

  it.each([
    [true, 'locked'],
    [false, 'unlocked'],
  ])('resolves a retried read of appLock %s to %s', (appLock, expected) => {
    const state = applySteps(INITIAL_LOCK_STATE, ['settingsLoadFailed']);

    expect(loadSettings(state, { appLock }).status).toBe(expected);
  });

  it('hides content while the unlock prompt is pending', () => {
    const state = applySteps(createLaunchState(), ['promptStarted']);

    expect(state.status).toBe('authenticating');
    expect(isContentHidden(state)).toBe(true);
  });

  it('ignores a success without a pending prompt', () => {
    expect(applySteps(createLaunchState(), ['success']).status).toBe('locked');
  });

  it('clears the last outcome when a new prompt starts', () => {
    const state = applySteps(createLaunchState(), [
      'promptStarted',
      'failed',
      'promptStarted',
    ]);

    expect(state.lastOutcome).toBeNull();
  });
});

describe.each<[string, Step[]]>([
  ['iOS', ['inactive', 'background']],
  ['Android', ['background']],
])('backgrounding on %s', (_platform, backgroundSteps) => {
  it.each([
    [0, 0, 'locked'],
    [60, 59_999, 'unlocked'],
    [60, 60_000, 'locked'],
    [300, 299_999, 'unlocked'],
    [300, 300_000, 'locked'],
  ] as const)(
    'with a grace period of %i s, a return after %i ms is %s',
    (lockGraceSec, durationMs, expected) => {
      const state = applySteps(createUnlockedState({ lockGraceSec }), [
        ...backgroundSteps,
        durationMs,
        'active',
      ]);

      expect(state.status).toBe(expected);
    },
  );

  it('locks after the clock moved backwards', () => {
    const state = applySteps(createUnlockedState({ lockGraceSec: 300 }), [
      ...backgroundSteps,
      -1,
      'active',
    ]);

    expect(state.status).toBe('locked');
  });

  it('measures from the first of repeated background events', () => {
    const state = applySteps(createUnlockedState({ lockGraceSec: 60 }), [
      ...backgroundSteps,
      60_000,
      'background',
      'active',
    ]);

    expect(state.status).toBe('locked');
  });

  it('does not unlock a locked app within the grace period', () => {
    const state = applySteps(createLaunchState({ lockGraceSec: 60 }), [
      ...backgroundSteps,
      'active',
    ]);

    expect(state.status).toBe('locked');
  });

  it('never locks when the lock is off', () => {
    const state = applySteps(createLaunchState({ appLock: false }), [
      ...backgroundSteps,
      600_000,
      'active',
    ]);

    expect(state.status).toBe('unlocked');
  });

  it('hides content before the return is handled', () => {
    const state = applySteps(
      createUnlockedState({ lockGraceSec: 60 }),
      backgroundSteps,
    );

    expect(isContentHidden(state)).toBe(true);
  });

  it('keeps content in the background when the lock is off', () => {
    const state = applySteps(
      createLaunchState({ appLock: false }),
      backgroundSteps,
    );

    expect(isContentHidden(state)).toBe(false);
  });

  describe.each([
    ['the unlock prompt', createLaunchState],
    ['re-authentication', createUnlockedState],
  ])('during %s', (_prompt, createState) => {
    it.each<[string, Step[]]>([
      ['an immediate cancellation', ['cancelled', 1_000, 'active']],
      ['a cancellation just before active', [1_000, 'cancelled', 'active']],
      ['a cancellation just after active', [1_000, 'active', 'cancelled']],
      ['a success 3 s before active', ['success', 3_000, 'active']],
      ['a delayed success before active', [60_000, 'success', 'active']],
      ['a delayed success after active', [60_000, 'active', 'success']],
      ['a success with the clock moved backwards', [-1, 'success', 'active']],
    ])('is locked after %s', (_sequence, returnSteps) => {
      const state = applySteps(createState(), [
        'promptStarted',
        ...backgroundSteps,
        ...returnSteps,
      ]);

      expect(state.status).toBe('locked');
    });

    it('hides content while the prompt is pending after the return', () => {
      const state = applySteps(createState(), [
        'promptStarted',
        ...backgroundSteps,
        'active',
      ]);

      expect(isContentHidden(state)).toBe(true);
    });

    it.each<[Step[], boolean]>([
      [[], false],
      [['active'], true],
      [['active', 'cancelled'], false],
    ])(
      'after %j, isPromptPendingAfterReturn is %s',
      (returnSteps, expected) => {
        const state = applySteps(createState(), [
          'promptStarted',
          ...backgroundSteps,
          ...returnSteps,
        ]);

        expect(isPromptPendingAfterReturn(state)).toBe(expected);
      },
    );
  });
});

describe('inactive on iOS', () => {
  it('does not start the grace period', () => {
    const state = applySteps(createUnlockedState(), [
      'inactive',
      600_000,
      'active',
    ]);

    expect(state.status).toBe('unlocked');
  });

  it('does not count as a return for a pending prompt', () => {
    const state = applySteps(createLaunchState(), [
      'promptStarted',
      'inactive',
      'active',
    ]);

    expect(isPromptPendingAfterReturn(state)).toBe(false);
  });
});

describe.each<[string, Step[], Step[]]>([
  ['iOS, result first', ['inactive', 9_000], [500, 'active']],
  ['iOS, active first', ['inactive', 9_000, 'active'], []],
  ['Android biometrics', [9_000], []],
  ['Android PIN, result first', ['background', 9_000], [500, 'active']],
  ['Android PIN, active first', ['background', 9_000, 'active'], []],
])('prompt: %s', (_sequence, stepsBeforeResult, stepsAfterResult) => {
  const runPrompt = (state: LockState, result: AuthenticationResult) =>
    applySteps(state, [
      'promptStarted',
      ...stepsBeforeResult,
      result,
      ...stepsAfterResult,
    ]);

  it('shows content after a successful unlock', () => {
    expect(isContentHidden(runPrompt(createLaunchState(), 'success'))).toBe(
      false,
    );
  });

  it.each(['cancelled', 'failed', 'lockedOut', 'noPasscode'] as const)(
    'stays locked with the outcome %s',
    (result) => {
      expect(runPrompt(createLaunchState(), result)).toMatchObject({
        status: 'locked',
        lastOutcome: result,
      });
    },
  );

  it('is unlocked after a successful re-authentication', () => {
    expect(runPrompt(createUnlockedState(), 'success').status).toBe('unlocked');
  });

  it('stays unlocked after a cancellation within the grace period', () => {
    const state = createUnlockedState({ lockGraceSec: 60 });

    expect(runPrompt(state, 'cancelled')).toMatchObject({
      status: 'unlocked',
      lastOutcome: null,
    });
  });
});

describe('picker and share sheet exemption', () => {
  it.each<[string, Step[]]>([
    [
      'an iOS permission dialog',
      ['inactive', 9_000, 'active', 'exemptionEnded'],
    ],
    [
      'an Android picker, result first',
      ['background', 59_999, 'exemptionEnded', 'active'],
    ],
    [
      'an Android picker, active first',
      ['background', 59_999, 'active', 'exemptionEnded'],
    ],
    [
      'an Android picker and cropper',
      ['background', 9_000, 'active', 'background', 9_000, 'active'],
    ],
  ])('stays unlocked after %s', (_sequence, steps) => {
    const state = applySteps(createUnlockedState(), [
      'exemptionStarted',
      ...steps,
    ]);

    expect(state.status).toBe('unlocked');
  });

  it.each<[string, Step[]]>([
    [
      'a minute in the background',
      ['background', 60_000, 'exemptionEnded', 'active'],
    ],
    [
      'the timeout of a picker that never resolves',
      [60_000, 'background', 'active'],
    ],
    [
      'backgrounding once the picker has closed',
      ['exemptionEnded', 'background', 'active'],
    ],
    ['backgrounding from an iOS picker', ['inactive', 'background', 'active']],
    ['the clock moved backwards', [9_000, 'background', -1, 'active']],
  ])('locks after %s', (_sequence, steps) => {
    const state = applySteps(createUnlockedState(), [
      'exemptionStarted',
      ...steps,
    ]);

    expect(state.status).toBe('locked');
  });

  it('does not shorten a longer grace period', () => {
    const state = applySteps(createUnlockedState({ lockGraceSec: 300 }), [
      'exemptionStarted',
      'background',
      200_000,
      'active',
    ]);

    expect(state.status).toBe('unlocked');
  });
});

describe('Lock now', () => {
  it('locks whatever the grace period', () => {
    const state = createUnlockedState({ lockGraceSec: 300 });

    expect(applySteps(state, ['lockRequested']).status).toBe('locked');
  });

  it('does nothing when the lock is off', () => {
    const state = createLaunchState({ appLock: false });

    expect(applySteps(state, ['lockRequested']).status).toBe('unlocked');
  });
});

describe('changed settings', () => {
  it('stays unlocked when the lock is enabled', () => {
    const state = createLaunchState({ appLock: false });

    expect(loadSettings(state, { appLock: true }).status).toBe('unlocked');
  });

  it('stays unlocked when the lock is enabled before the PIN prompt closes', () => {
    const authenticatedState = applySteps(
      createLaunchState({ appLock: false }),
      ['promptStarted', 'background', 'success'],
    );

    const state = loadSettings(authenticatedState, { appLock: true });

    expect(applySteps(state, [500, 'active']).status).toBe('unlocked');
  });

  it('applies a new grace period to the next return', () => {
    const state = loadSettings(createUnlockedState({ lockGraceSec: 300 }), {
      lockGraceSec: 0,
    });

    expect(applySteps(state, ['background', 'active']).status).toBe('locked');
  });

  it('stays locked when the settings are read again', () => {
    expect(loadSettings(createLaunchState()).status).toBe('locked');
  });

  it('hides content when the changed settings cannot be read', () => {
    const state = applySteps(createLaunchState({ appLock: false }), [
      'settingsLoadFailed',
    ]);

    expect(isContentHidden(state)).toBe(true);
  });

  it('unlocks when the lock is disabled on a device without a passcode', () => {
    const state = applySteps(createLaunchState(), [
      'promptStarted',
      'noPasscode',
    ]);

    expect(loadSettings(state, { appLock: false })).toMatchObject({
      status: 'unlocked',
      lastOutcome: null,
    });
  });
});
