import { deleteTemporaryDirectories } from '../support/temporaryDirectory';
import { setTimeZone } from '../support/timeZone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => setTimeZone('UTC'));
afterAll(deleteTemporaryDirectories);
