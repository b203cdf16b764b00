#!/bin/bash
# Xcode runs this to bundle the JavaScript.
set -e

# With a source map to hold them, Hermes leaves debugging tables out of the app.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"
BUNDLER="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Also uploads the source map.
  bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLER"
else
  "$BUNDLER"
fi
