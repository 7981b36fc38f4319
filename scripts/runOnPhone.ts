import path from 'node:path';

import { runCommand, runExpo } from './commands';
import { API_PORT, API_URL, METRO_PORT } from './devAddresses';

const [platform, ...expoArguments] = process.argv.slice(2);

function reverseApiPort(): void {
  const sdkDirectory = process.env.ANDROID_HOME;
  const adb = sdkDirectory
    ? path.join(sdkDirectory, 'platform-tools/adb')
    : 'adb';
  runCommand(adb, ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
}

// The Expo CLI reverses Metro's port itself, and reuses the Metro of `npm run dev`.
if (platform === 'android') {
  reverseApiPort();
}
runExpo([`run:${platform}`, `--port=${METRO_PORT}`, ...expoArguments], {
  API_URL: process.env.API_URL ?? API_URL,
});
