// Run by Gradle and Xcode before a release build: node checkReleaseSettings.js android|ios
const { existsSync } = require('node:fs');
const path = require('node:path');

const REQUIRED_NAMES = {
  android: [
    'API_URL',
    'GOOGLE_MAPS_API_KEY',
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['API_URL', 'ASSOCIATED_DOMAIN', 'DEVELOPMENT_TEAM'],
};

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isDeployedUrl(url) {
  if (!URL.canParse(url)) {
    return false;
  }
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' && !LOOPBACK_HOSTS.includes(hostname);
}

function listSettingErrors(platform, settings) {
  const errors = REQUIRED_NAMES[platform]
    .filter(name => !settings[name])
    .map(name => `${name} is not set`);
  if (settings.API_URL && !isDeployedUrl(settings.API_URL)) {
    errors.push(
      `API_URL must be the https URL of a deployed server, not ${settings.API_URL}`,
    );
  }
  if (LOOPBACK_HOSTS.includes(settings.ASSOCIATED_DOMAIN)) {
    errors.push('ASSOCIATED_DOMAIN must be the domain of a deployed server');
  }
  if (settings.ANDROID_KEYSTORE_PATH?.endsWith('debug.keystore')) {
    errors.push('ANDROID_KEYSTORE_PATH must not be the debug keystore');
  }
  return errors;
}

if (require.main === module) {
  const dotenvPath = path.join(__dirname, '../.env');
  if (existsSync(dotenvPath)) {
    process.loadEnvFile(dotenvPath);
  }
  for (const error of listSettingErrors(process.argv[2], process.env)) {
    // Xcode lists lines with this prefix as build errors.
    console.error(`error: ${error}; see docs/phone-builds.md.`);
    process.exitCode = 1;
  }
}

module.exports = { listSettingErrors };
