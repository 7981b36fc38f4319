import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import { runExpo } from './commands';
import { APP_DIRECTORY } from './paths';

/** The URL that dev/public/index.html loads. */
const BUNDLE_PATH = 'apps/mobile/dev/index.bundle';

const CONTENT_TYPES: Record<string, string> = {
  '.bundle': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.png': 'image/png',
  '.woff2': 'font/woff2',
};

/** Writes the preview's page, minified bundle and assets to `outputDirectory`. */
export function exportPreview(outputDirectory: string): void {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(path.join(APP_DIRECTORY, 'dev/public'), outputDirectory, {
    recursive: true,
  });
  runExpo([
    'export:embed',
    '--platform=web',
    '--dev=false',
    '--minify=true',
    `--entry-file=${path.join(APP_DIRECTORY, 'dev/index.tsx')}`,
    `--bundle-output=${path.join(outputDirectory, BUNDLE_PATH)}`,
    `--assets-dest=${outputDirectory}`,
  ]);
}

function readFilesByUrlPath(directory: string): Map<string, Buffer> {
  const entries = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return new Map(
    entries
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name))
      .map(file => [`/${path.relative(directory, file)}`, readFileSync(file)]),
  );
}

/** Serves an exported preview on loopback. Any unknown path gets the page, for deep links. */
export async function servePreview(options: {
  directory: string;
  port: number;
  apiUrl: string;
}): Promise<Server> {
  const files = readFilesByUrlPath(options.directory);
  const page = readFileSync(
    path.join(options.directory, 'index.html'),
    'utf8',
  ).replace('id="root"', `id="root" data-api-url="${options.apiUrl}"`);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const contentType = CONTENT_TYPES[path.extname(pathname)];
    const file = files.get(pathname);
    if (contentType && file) {
      response.setHeader('Content-Type', contentType);
      response.setHeader('Cache-Control', 'max-age=3600');
      response.end(file);
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(page);
    }
  });
  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  return server;
}
