#!/bin/sh
# Xcode build phase: fails a build whose configuration is unsafe to ship.
set -eu

# react-native-config lists the variables that it compiled as "#define NAME  value". Its output is
# checked, not the env file, because it falls back to the server's .env when that file is missing.
definitions_path="$BUILD_DIR/GeneratedInfoPlistDotEnv.h"

unexpected_names=$(awk 'NF && $2 != "API_BASE_URL" { printf " %s", $2 }' "$definitions_path")
if [ -n "$unexpected_names" ]; then
  echo "error: Only API_BASE_URL may be compiled into the app, but the env file sets$unexpected_names." >&2
  exit 1
fi

api_base_url=$(awk '$2 == "API_BASE_URL" { print $3 }' "$definitions_path")
case "$CONFIGURATION $api_base_url" in
  "Debug "* | *" https://"?*) ;;
  *)
    echo "error: API_BASE_URL must be an https URL in .env.app.release, but is \"$api_base_url\"." >&2
    exit 1
    ;;
esac
