import concurrently from 'concurrently';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, runCommand } from './commands';
import {
  API_PORT,
  API_URL,
  BIND_ADDRESS,
  DEV_HOST,
  METRO_PORT,
  PREVIEW_URL,
} from './devAddresses';
import { API_DIRECTORY, APP_DIRECTORY } from './paths';
import { findPythonExecutable, requireFreePort } from './prerequisites';

const API_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PUBLIC_URL: API_URL,
  PREVIEW_URL,
  PYTHONUNBUFFERED: '1',
};

const METRO_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
  EXPO_PUBLIC_PREVIEW_API_URL: API_URL,
  // Makes `--localhost` bind 127.0.0.1, to which `adb reverse` connects, instead of ::1.
  NODE_OPTIONS: '--dns-result-order=ipv4first',
  REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
};

const SETUP_COMMANDS = [
  ['migrate', '--verbosity=0'],
  ['load_gazetteer', '--if-missing'],
  ['load_demo_data'],
];

/** Without Redis, dev/asgi.py runs the worker and beat as threads. */
function listCeleryCommands(python: string) {
  if (!process.env.REDIS_URL) {
    return [];
  }
  const celery = `"${python}" -m celery --app config`;
  const options = { cwd: API_DIRECTORY, env: API_ENVIRONMENT };
  return [
    { name: 'worker', command: `${celery} worker --pool solo`, ...options },
    {
      name: 'beat',
      command: `${celery} beat --schedule var/beat-schedule`,
      ...options,
    },
  ];
}

async function main(): Promise<void> {
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(METRO_PORT, 'METRO_PORT');
  const python = findPythonExecutable();

  console.log('Preparing the database. The first run loads the gazetteer.');
  for (const command of SETUP_COMMANDS) {
    runCommand(python, ['manage.py', ...command], {
      cwd: API_DIRECTORY,
      env: API_ENVIRONMENT,
    });
  }

  console.log(`
Preview        ${PREVIEW_URL}
Sign-in codes  ${API_URL}/dev/mailbox
API docs       ${API_URL}/docs
`);
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${python}" -m uvicorn dev.asgi:application --host ${BIND_ADDRESS} --port ${API_PORT} --no-proxy-headers --log-level warning --reload --reload-dir config --reload-dir dev --reload-dir foodtrucks --timeout-graceful-shutdown 2`,
        cwd: API_DIRECTORY,
        env: API_ENVIRONMENT,
      },
      {
        name: 'metro',
        command: `"${process.execPath}" "${EXPO_CLI_PATH}" start --port ${METRO_PORT} ${DEV_HOST ? '--lan' : '--localhost'}`,
        cwd: APP_DIRECTORY,
        env: METRO_ENVIRONMENT,
      },
      ...listCeleryCommands(python),
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // concurrently has already printed the command that failed.
  await result.catch(() => process.exit(1));
}

void main();
