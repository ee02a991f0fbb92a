import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import { createProfile, findProfile, updateProfile } from '.';

it('completes setup with the lock off', async () => {
  const context = await createTestContext();

  await createProfile(context, { name: 'Harbor' });

  expect(await findProfile(context.database)).toMatchObject({
    name: 'Harbor',
    setupComplete: true,
    appLock: false,
  });
});

it('rejects a second profile', async () => {
  const context = await createTestContext();
  await createProfile(context, { name: 'Harbor' });

  await expect(createProfile(context, { name: 'Second' })).rejects.toThrow(
    'UNIQUE',
  );
});

it('keeps an emptied description empty', async () => {
  const context = await createTestContext();
  await createProfile(context, { name: 'Harbor', description: 'Six of us' });

  await updateProfile(context, { name: 'Harbor', description: '' });

  expect((await findProfile(context.database)).description).toBeNull();
});
