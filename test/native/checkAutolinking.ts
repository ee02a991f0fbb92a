import assert from 'node:assert/strict';
import { runReactNativeCli } from './runCommand';

// A new native module can add permissions and privacy declarations to the app.
// Review both before adding it here.
const EXPECTED_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'react-native-config',
  'react-native-fs',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keyboard-controller',
  'react-native-keychain',
  'react-native-libsodium',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-worklets',
];

type CliConfig = {
  dependencies: Record<
    string,
    { name: string; platforms: Record<string, object | null> }
  >;
};

export const checkAutolinking = (platform: string): void => {
  const { dependencies }: CliConfig = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  );
  const linkedModules = Object.values(dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)
    .sort();
  assert.deepEqual(linkedModules, EXPECTED_MODULES);
};
