import { createFlagStore } from './flagStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('reads a flag that another instance stored', async () => {
  await createFlagStore().setFlag('lastScreen', 'Timeline');

  expect(await createFlagStore().getFlag('lastScreen')).toBe('Timeline');
});

it('returns null for a flag after clearFlags', async () => {
  const flagStore = createFlagStore();
  await flagStore.setFlag('setupComplete', 'true');

  await flagStore.clearFlags();

  expect(await flagStore.getFlag('setupComplete')).toBeNull();
});
