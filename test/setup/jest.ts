import { cleanupAsync } from '@testing-library/react-native';
import { deleteTemporaryDirectories } from '../support/temporaryDirectory';
import { setTimeZone } from '../support/timeZone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// Jest has no layout engine. These sizes make a list render about 15 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

afterEach(async () => {
  // Unmount first: Node's clearInterval corrupts its timer list on a fake timer.
  await cleanupAsync();
  jest.useRealTimers();
  setTimeZone('UTC');
});
afterAll(deleteTemporaryDirectories);
