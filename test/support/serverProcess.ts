import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Starts the Cloud Save server as a child process, on a free loopback port
 * unless environment sets PORT. Rejects with its log when it exits early.
 */
export const startServerProcess = async (environment: NodeJS.ProcessEnv) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'platform/server/src/main.ts'],
    {
      cwd: ROOT_DIRECTORY,
      env: { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'server listening') resolve(entry.port);
    });
    exitCode.then((code) => {
      reject(
        new Error(`server exited with code ${code}:\n${logLines.join('\n')}`),
      );
    }, reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    /** Resolves with the exit code, or null when the signal killed it. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
};
