/** Serves the preview's page and bundle, and proxies `/api` and `/inbox` so that they share its origin. */
import { createProxyServer } from 'http-proxy-3';
import * as Metro from 'metro';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { type Ports, ROOT_DIRECTORY } from './environment';

const STATIC_FILES: Record<string, [contentType: string, path: string]> = {
  '/static/sql.wasm': [
    'application/wasm',
    'node_modules/sql.js/dist/sql-wasm-browser.wasm',
  ],
  '/static/zxing.wasm': [
    'application/wasm',
    'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  ],
  '/static/inter.woff2': [
    'font/woff2',
    'node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ],
};

function readProjectFile(filePath: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath));
}

async function buildStylesheet(): Promise<string> {
  return (
    await postcss([tailwindcss()]).process(readProjectFile('global.css'), {
      from: 'global.css',
    })
  ).css;
}

/** `prebuilt` makes one production bundle; `watch` rebuilds a development bundle on each reload. */
async function createBundleHandler(
  mode: 'prebuilt' | 'watch',
): Promise<RequestListener> {
  const config = await Metro.loadConfig({
    config: path.join(ROOT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
  if (mode === 'watch') {
    const { middleware } = await Metro.createConnectMiddleware(config, {
      watch: true,
    });
    return (request, response) =>
      middleware(request, response, () => response.writeHead(404).end());
  }
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    dev: false,
    minify: false,
  });
  return (_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' })
      .end(code);
}

export async function startPreviewServer(
  ports: Ports,
  mode: 'prebuilt' | 'watch',
): Promise<void> {
  const serveBundle = await createBundleHandler(mode);
  const prebuiltStylesheet =
    mode === 'prebuilt' ? await buildStylesheet() : undefined;
  const targets: Record<string, string> = {
    api: `http://127.0.0.1:${ports.API_PORT}`,
    inbox: `http://127.0.0.1:${ports.STAND_IN_PORT}`,
  };
  const proxy = createProxyServer().on('error', (_error, _request, response) =>
    response.destroy(),
  );

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    const firstSegment = pathname.split('/')[1];
    if (Object.hasOwn(targets, firstSegment)) {
      request.url = request.url!.slice(firstSegment.length + 1);
      proxy.web(request, response, { target: targets[firstSegment] });
    } else if (firstSegment === 'dev' || firstSegment === 'assets') {
      serveBundle(request, response);
    } else if (pathname === '/static/preview.css') {
      response
        .writeHead(200, { 'Content-Type': 'text/css' })
        .end(prebuiltStylesheet ?? (await buildStylesheet()));
    } else {
      const [contentType, filePath] = STATIC_FILES[pathname] ?? [
        'text/html',
        'dev/preview/index.html',
      ];
      response
        .writeHead(200, { 'Content-Type': contentType })
        .end(readProjectFile(filePath));
    }
  });
  server.on('upgrade', (request, socket, head) => {
    const { pathname, searchParams } = new URL(
      request.url!,
      'http://localhost',
    );
    request.url = pathname.replace(/^\/api/, '');
    proxy.ws(request, socket, head, {
      target: targets.api,
      headers: { Authorization: `Bearer ${searchParams.get('token')}` },
    });
  });
  await once(server.listen(ports.PREVIEW_PORT, '127.0.0.1'), 'listening');
}
