import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromiumPath = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      )
      .find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
};

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  // Skia needs WebGL, which a machine without a GPU provides in software.
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    '--disable-quic',
  ],
};

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
};
