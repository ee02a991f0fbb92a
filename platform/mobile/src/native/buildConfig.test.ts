import Config from 'react-native-config';
import { createBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['https://save.example.org', 'https://save.example.org'],
  ['', null],
  [undefined, null],
])('maps CLOUD_SAVE_URL %p to %p', (configuredUrl, expectedUrl) => {
  Config.CLOUD_SAVE_URL = configuredUrl;

  expect(createBuildConfig().cloudSaveUrl).toBe(expectedUrl);
});

it('allows HTTP in a debug build', () => {
  expect(createBuildConfig().allowsHttp).toBe(true);
});

it('requires HTTPS in a release build', () => {
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);

  expect(createBuildConfig().allowsHttp).toBe(false);
});
