#!/bin/bash
# Xcode build phase: checks the release settings, then bundles index.ts.
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

resolve_package_directory() {
  "$NODE_BINARY" --print "path.dirname(require.resolve('$1/package.json'))"
}

PROJECT_ROOT="$(dirname "$SRCROOT")"
CLI_PATH="$(resolve_package_directory expo)/bin/cli"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.ts"
export BUNDLE_COMMAND="export:embed"
bundle_script="$(resolve_package_directory react-native)/scripts/react-native-xcode.sh"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Still needed: it records Metro's address for a physical device.
  SKIP_BUNDLING=1 "$bundle_script"
  exit
fi

"$NODE_BINARY" "$PROJECT_ROOT/scripts/checkReleaseSettings.js" ios

if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  /bin/sh "$(resolve_package_directory @sentry/react-native)/scripts/sentry-xcode.sh" "$bundle_script"
else
  "$bundle_script"
fi
