#!/bin/sh
# Xcode build phase: lets a debug build reach Metro and the dev server over cleartext HTTP.
# It edits the built Info.plist, so the source file and release builds have no ATS exception.
set -eu

built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# An incremental build reuses the edited file.
if [ "$CONFIGURATION" != Debug ] || grep -q NSAllowsLocalNetworking "$built_plist"; then
  exit 0
fi

plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$built_plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'Debug builds connect to Metro and the dev server.' "$built_plist"
