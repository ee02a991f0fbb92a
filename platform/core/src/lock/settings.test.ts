import { createTestContext } from '@withal/test/support/context';
import { describe, expect, it } from 'vitest';
import {
  authenticateIfLockEnabled,
  disableAppLock,
  enableAppLock,
  getLockSettings,
  updateLockGracePeriod,
} from '.';
import { createProfile, findProfile } from '../profile';

const PROMPT_TITLE = 'Confirm';

const createProfileContext = async ({ appLock }: { appLock: boolean }) => {
  const context = await createTestContext();
  await createProfile(context, { name: 'Harbor' });
  if (appLock) await enableAppLock(context, PROMPT_TITLE);
  return context;
};

describe('getLockSettings', () => {
  it('reports the lock as off without a profile', async () => {
    const { database } = await createTestContext();

    expect(await getLockSettings(database)).toEqual({
      appLock: false,
      lockGraceSec: 0,
    });
  });

  it('rejects when the database cannot be read', async () => {
    const context = await createProfileContext({ appLock: true });
    await context.sqlExecutor.close();

    await expect(getLockSettings(context.database)).rejects.toThrow();
  });
});

describe('enableAppLock', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
    ['lockedOut', false],
    ['noPasscode', false],
  ] as const)('after %s, appLock is %s', async (result, expected) => {
    const context = await createProfileContext({ appLock: false });
    context.authenticator.result = result;

    expect(await enableAppLock(context, PROMPT_TITLE)).toBe(result);
    expect((await getLockSettings(context.database)).appLock).toBe(expected);
  });

  it("keeps the profile's updatedAt", async () => {
    const context = await createTestContext();
    context.clock.setTime(1_000);
    await createProfile(context, { name: 'Harbor' });
    context.clock.setTime(2_000);

    await enableAppLock(context, PROMPT_TITLE);

    expect(await findProfile(context.database)).toMatchObject({
      updatedAt: 1_000,
    });
  });
});

describe('disableAppLock', () => {
  it.each([
    ['success', false],
    ['noPasscode', false],
    ['cancelled', true],
    ['failed', true],
    ['lockedOut', true],
  ] as const)('after %s, appLock is %s', async (result, expected) => {
    const context = await createProfileContext({ appLock: true });
    context.authenticator.result = result;

    expect(await disableAppLock(context, PROMPT_TITLE)).toBe(result);
    expect((await getLockSettings(context.database)).appLock).toBe(expected);
  });
});

describe('updateLockGracePeriod', () => {
  it.each([
    ['success', 300],
    ['cancelled', 0],
    ['noPasscode', 0],
  ] as const)('after %s, lockGraceSec is %i', async (result, expected) => {
    const context = await createProfileContext({ appLock: true });
    context.authenticator.result = result;

    await updateLockGracePeriod(context, 300, PROMPT_TITLE);

    expect((await getLockSettings(context.database)).lockGraceSec).toBe(
      expected,
    );
  });
});

describe('authenticateIfLockEnabled', () => {
  it('succeeds without a prompt when the lock is off', async () => {
    const context = await createProfileContext({ appLock: false });

    expect(await authenticateIfLockEnabled(context, PROMPT_TITLE)).toBe(
      'success',
    );
    expect(context.authenticator.promptCount).toBe(0);
  });

  it("returns the prompt's result when the lock is on", async () => {
    const context = await createProfileContext({ appLock: true });
    context.authenticator.result = 'failed';

    expect(await authenticateIfLockEnabled(context, PROMPT_TITLE)).toBe(
      'failed',
    );
  });
});
