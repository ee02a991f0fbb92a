import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { startPreviewServer } from './server/startPreviewServer';

if (existsSync('.env')) process.loadEnvFile();

const HOST = '127.0.0.1';
const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);
const cloudSavePort = previewPort + 1;

/** Returns the server's URL. The server exits together with this process. */
const startCloudSaveServer = (): string => {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'platform/server/src/main.ts'],
    {
      env: { ...process.env, HOST, PORT: String(cloudSavePort) },
      stdio: 'inherit',
    },
  );
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => process.exit());
  return `http://${HOST}:${cloudSavePort}`;
};

const main = async (): Promise<void> => {
  const cloudSaveUrl = process.env.DATABASE_URL ? startCloudSaveServer() : null;
  if (!cloudSaveUrl) console.log('Cloud Save is off: DATABASE_URL is not set.');

  console.log('Building the preview. The first build takes a minute or two.');
  const previewUrl = await startPreviewServer({
    host: HOST,
    port: previewPort,
    cloudSaveUrl,
    isProduction: process.argv.includes('--production'),
  });
  console.log(`Withal is ready at ${previewUrl}`);
};

void main();
