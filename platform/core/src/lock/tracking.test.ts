import { createFakeAuthenticator } from '@withal/test/fakes/authenticator';
import { createFakeClock } from '@withal/test/fakes/clock';
import { describe, expect, it } from 'vitest';
import { runWithLockExemption, trackPrompts, type LockEvent } from '.';

const createEventRecorder = () => {
  const events: LockEvent[] = [];
  const clock = createFakeClock();
  clock.setTime(1_000);
  return { events, clock, dispatch: (event: LockEvent) => events.push(event) };
};

describe('trackPrompts', () => {
  it('reports the result with the time at which it arrived', async () => {
    const recorder = createEventRecorder();
    const authenticator = createFakeAuthenticator();
    authenticator.result = 'pending';

    const result = trackPrompts(recorder, authenticator).authenticate('Unlock');
    recorder.clock.advanceTime(500);
    authenticator.resolvePrompt('lockedOut');

    expect(await result).toBe('lockedOut');
    expect(recorder.events).toEqual([
      { type: 'promptStarted' },
      { type: 'promptEnded', result: 'lockedOut', now: 1_500 },
    ]);
  });

  it('cancels a second call without ending the pending prompt', async () => {
    const recorder = createEventRecorder();
    const authenticator = createFakeAuthenticator();
    authenticator.result = 'pending';
    const { authenticate } = trackPrompts(recorder, authenticator);
    void authenticate('Unlock');

    expect(await authenticate('Unlock')).toBe('cancelled');
    expect(recorder.events).toEqual([{ type: 'promptStarted' }]);
  });

  it('prompts again after a result', async () => {
    const authenticator = createFakeAuthenticator();
    const { authenticate } = trackPrompts(createEventRecorder(), authenticator);

    await authenticate('Unlock');
    await authenticate('Unlock');

    expect(authenticator.promptCount).toBe(2);
  });

  it('treats a rejection as a failure', async () => {
    const { authenticate } = trackPrompts(createEventRecorder(), {
      ...createFakeAuthenticator(),
      authenticate: () => Promise.reject(new Error('Keychain unavailable')),
    });

    expect(await authenticate('Unlock')).toBe('failed');
  });
});

describe('runWithLockExemption', () => {
  it('starts the exemption before the picker opens', async () => {
    const recorder = createEventRecorder();

    const eventsAtOpen = await runWithLockExemption(recorder, async () => [
      ...recorder.events,
    ]);

    expect(eventsAtOpen).toEqual([{ type: 'exemptionStarted', now: 1_000 }]);
  });

  it('ends the exemption when the picker rejects', async () => {
    const recorder = createEventRecorder();

    const result = runWithLockExemption(recorder, () =>
      Promise.reject(new Error('Picker unavailable')),
    );

    await expect(result).rejects.toThrow('Picker unavailable');
    expect(recorder.events.at(-1)).toEqual({ type: 'exemptionEnded' });
  });
});
