import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { API_DIRECTORY } from './paths';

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
