#!/bin/sh
# Xcode build phase: fails a release build that has no https server address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# react-native-config selects its file in the same way.
env_file="${ENVFILE:-.env}"
cd "$SRCROOT/.."

if ! grep -Eqs "^(export +)?DRYLINE_API_URL *= *[\"']?https://[^\"' ]" "$env_file"; then
  echo "error: A release build requires DRYLINE_API_URL in $env_file to be an https address." \
    "See .env.example." >&2
  exit 1
fi
