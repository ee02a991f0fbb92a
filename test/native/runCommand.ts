import { spawnSync } from 'node:child_process';
import { MOBILE_DIRECTORY, resolvePackageFile } from './paths';

/** Runs in platform/mobile and returns stdout. Throws on a non-zero exit. */
export const runCommand = (command: string, args: string[]): string => {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(
      `${commandLine} exited with ${status ?? signal}\n${stdout}${stderr}`,
    );
  }
  return stdout;
};

export const runReactNativeCli = (args: string[]): string =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    ...args,
  ]);
