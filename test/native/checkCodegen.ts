import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE_DIRECTORY, resolvePackageFile } from './paths';
import { runCommand } from './runCommand';

/** Codegen exits non-zero when it cannot parse a library's native spec. */
export const checkCodegen = (
  platform: string,
  outputDirectory: string,
): void => {
  const codegenDirectory = join(outputDirectory, `${platform}-codegen`);
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js'),
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    // Otherwise React Native's own specs are generated inside node_modules.
    '--forceOutputPath',
  ]);
  const generatedPaths = readdirSync(codegenDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  assert.ok(
    generatedPaths.some((path) => path.endsWith('.h')),
    `codegen wrote no header to ${codegenDirectory}`,
  );
};
