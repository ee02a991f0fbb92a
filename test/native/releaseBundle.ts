import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { REPOSITORY_ROOT, resolvePackageFile } from './paths';
import { runCommand, runReactNativeCli } from './runCommand';

type ReleaseBundle = { bundlePath: string; sourceMapPath: string };

// Only the compiled stylesheet has a class name as the key of an object value.
const COMPILED_CLASS_RULE = '"bg-background":{';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|^platform\/.*\.test\.tsx?$/;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

export const buildReleaseBundle = (
  platform: string,
  outputDirectory: string,
): ReleaseBundle => {
  const bundlePath = join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(outputDirectory, `${platform}-assets`)}`,
  ]);
  return { bundlePath, sourceMapPath };
};

/** Metro also succeeds when NativeWind's stylesheet is empty. */
export const checkStylesheet = ({ bundlePath }: ReleaseBundle): void => {
  assert.ok(
    readFileSync(bundlePath, 'utf8').includes(COMPILED_CLASS_RULE),
    `${bundlePath} does not contain ${COMPILED_CLASS_RULE}`,
  );
};

export const checkSources = ({ sourceMapPath }: ReleaseBundle): void => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map((path) => relative(REPOSITORY_ROOT, path));
  // Proves that the paths have the form that the pattern below expects.
  assert.ok(
    sourcePaths.includes('platform/mobile/src/App.tsx'),
    `${sourceMapPath} does not list platform/mobile/src/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
    [],
  );
};

/** hermesc exits non-zero on syntax that the phone's engine does not support. */
export const compileBytecode = ({ bundlePath }: ReleaseBundle): void => {
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ),
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
  );
};
