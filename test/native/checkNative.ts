// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkAutolinking } from './checkAutolinking';
import { checkCodegen } from './checkCodegen';
import { REPOSITORY_ROOT } from './paths';
import {
  buildReleaseBundle,
  checkSources,
  checkStylesheet,
  compileBytecode,
} from './releaseBundle';

const outputDirectory = join(REPOSITORY_ROOT, '.cache/native');
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

// In sequence: loading metro.config.js truncates the stylesheets that NativeWind
// compiled for both platforms.
for (const platform of ['ios', 'android']) {
  console.log(`${platform}: checking autolinking and codegen`);
  checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);

  console.log(`${platform}: building the release bundle`);
  const bundle = buildReleaseBundle(platform, outputDirectory);
  checkStylesheet(bundle);
  checkSources(bundle);

  console.log(`${platform}: compiling Hermes bytecode`);
  compileBytecode(bundle);
}

console.log(`All checks passed. The output is in ${outputDirectory}`);
