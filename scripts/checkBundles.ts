// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runExpo } from './commands';
import { APP_DIRECTORY, BUILD_DIRECTORY } from './paths';
import { exitWithError } from './prerequisites';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN =
  /apps\/mobile\/(dev\/|test\/|.*\.test\.)|node_modules\/(pigeon-maps|react-native-web)\//;

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

interface LinkedPackage {
  name: string;
  duplicates?: unknown[];
}

function getPackagePath(packageName: string, filePath: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function exportBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runExpo([
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--entry-file=${path.join(APP_DIRECTORY, 'index.ts')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const unshippedSources = sources.filter(source =>
    UNSHIPPED_SOURCE_PATTERN.test(source),
  );
  if (unshippedSources.length > 0) {
    exitWithError(`${bundlePath} contains ${unshippedSources.join(', ')}.`);
  }
}

function checkSize(bundlePath: string): void {
  const summary = `${path.basename(bundlePath)} is ${formatFileSize(bundlePath)}`;
  if (statSync(bundlePath).size >= MAX_BUNDLE_BYTES) {
    exitWithError(`${summary}; the limit is ${MAX_BUNDLE_BYTES} bytes.`);
  }
  console.log(summary);
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    console.warn(`Skipped the bytecode: hermesc has no build for ${host}.`);
    return;
  }
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(getPackagePath('hermes-compiler', `hermesc/${hermescPath}`), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${path.basename(bytecodePath)} is ${formatFileSize(bytecodePath)}`,
  );
}

/** Autolinking itself only warns about a package that is installed twice. */
function checkAutolinking(): void {
  const report: Record<string, LinkedPackage[]> = JSON.parse(
    execFileSync(
      process.execPath,
      [getPackagePath('expo', 'bin/autolinking'), 'verify', '--json'],
      { cwd: APP_DIRECTORY, encoding: 'utf8' },
    ),
  );
  const packages = Object.values(report).flat();
  const duplicateNames = packages
    .filter(({ duplicates }) => duplicates?.length)
    .map(({ name }) => name);
  if (duplicateNames.length > 0) {
    exitWithError(
      `Installed more than once: ${duplicateNames.join(', ')}; run \`npm dedupe\`.`,
    );
  }
  console.log(`${packages.length} native packages are each installed once`);
}

function runCodegen(): void {
  runCommand(
    process.execPath,
    [
      getPackagePath('react-native', 'scripts/generate-codegen-artifacts.js'),
      `--path=${APP_DIRECTORY}`,
      '--targetPlatform=all',
      '--forceOutputPath',
      `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
    ],
    { cwd: APP_DIRECTORY },
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
runCodegen();
for (const platform of ['ios', 'android']) {
  const bundlePath = exportBundle(platform);
  checkSources(bundlePath);
  checkSize(bundlePath);
  compileBytecode(bundlePath);
}
