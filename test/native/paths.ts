import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(REPOSITORY_ROOT, 'platform/mobile');

const requireFromMobile = createRequire(join(MOBILE_DIRECTORY, 'package.json'));

export const resolvePackageFile = (
  packageName: string,
  relativePath: string,
): string => {
  const manifestPath = requireFromMobile.resolve(`${packageName}/package.json`);
  return join(dirname(manifestPath), relativePath);
};
