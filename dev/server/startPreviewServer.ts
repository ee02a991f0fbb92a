import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createConnectMiddleware, loadConfig } from 'metro';
import { buildStylesheet } from './buildStylesheet';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'platform/mobile/src/assets/fonts',
  'node_modules/canvaskit-wasm/bin/full',
  'node_modules/libsodium/dist/modules',
  'node_modules/libsodium-wrappers/dist/modules',
  'node_modules/sql.js/dist',
];

type PreviewOptions = {
  host: string;
  port: number;
  /** The proxy target for /backups. */
  cloudSaveUrl: string | null;
  /** Builds without React's development checks, for benchmarks. */
  isProduction: boolean;
};

/** Resolves with the preview's URL once its bundle has been built. */
export const startPreviewServer = async ({
  host,
  port,
  cloudSaveUrl,
  isProduction,
}: PreviewOptions): Promise<string> => {
  const metroConfig = await loadConfig({
    config: path.join(ROOT_DIRECTORY, 'dev/metro.config.js'),
  });
  const { middleware: metroMiddleware } =
    await createConnectMiddleware(metroConfig);

  const app = express();
  if (cloudSaveUrl)
    app.use(
      createProxyMiddleware({ target: cloudSaveUrl, pathFilter: '/backups' }),
    );
  // Without a server, the app sees what it would see offline.
  else app.use('/backups', (request) => request.socket.destroy());
  for (const directory of STATIC_DIRECTORIES) {
    app.use(express.static(path.join(ROOT_DIRECTORY, directory)));
  }
  app.get('/app.css', async (_request, response) => {
    response.type('css').send(await buildStylesheet());
  });
  app.get('/app.js', (_request, response) => {
    response.redirect(
      `/dev/preview/index.bundle?platform=web&dev=${!isProduction}&minify=false`,
    );
  });
  app.use(metroMiddleware as express.RequestHandler);

  await once(app.listen(port, host), 'listening');
  const url = `http://${host}:${port}`;
  const bundleResponse = await fetch(`${url}/app.js`);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok)
    throw new Error(`The preview bundle failed: ${bundleText}`);
  return url;
};
