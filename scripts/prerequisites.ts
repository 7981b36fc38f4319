import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { API_DIRECTORY } from './paths';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's virtual environment, once its packages are installed. */
export function findPythonExecutable(): string {
  const result = spawnSync(
    'poetry',
    [
      'run',
      'python',
      '-c',
      'import sys, django, corsheaders, uvicorn; print(sys.executable)',
    ],
    { cwd: API_DIRECTORY, encoding: 'utf8' },
  );
  if (result.error) {
    exitWithError('Poetry 2 is not on PATH; run `pipx install poetry`.');
  }
  if (result.status !== 0) {
    exitWithError(
      "The server's packages are missing; run `poetry -C servers/api install` (Python 3.11+).",
    );
  }
  return result.stdout.trim();
}

export function findChromiumExecutable(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = configuredPath
    ? [configuredPath]
    : directories.flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      );
  return (
    candidates.find(existsSync) ??
    exitWithError(
      'Chromium was not found; install it or set CHROMIUM_PATH to its executable.',
    )
  );
}

export async function requireFreePort(
  port: number,
  variableName: string,
): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithError(`${variableName} must be an integer from 1 to 65535.`);
  }
  const server = createServer().listen(port, '127.0.0.1');
  server.on('error', (error: NodeJS.ErrnoException) =>
    exitWithError(
      `Port ${port} is not available (${error.code}); stop the process that uses it or set ${variableName}.`,
    ),
  );
  await once(server, 'listening');
  await once(server.close(), 'close');
}
