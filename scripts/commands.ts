import { spawnSync } from 'node:child_process';

import { APP_DIRECTORY } from './paths';
import { exitWithError } from './prerequisites';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers and from advertising itself on the network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a command to completion, and exits this process if it fails. */
export function runCommand(
  executable: string,
  args: readonly string[],
  { cwd, env }: CommandOptions = {},
): void {
  const { error, status, signal } = spawnSync(executable, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) {
    const cause = error?.message ?? signal ?? `exit status ${status}`;
    exitWithError(`\`${executable} ${args.join(' ')}\` failed: ${cause}`);
  }
}

export function runExpo(
  args: readonly string[],
  env: Record<string, string> = {},
): void {
  runCommand(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
  });
}
