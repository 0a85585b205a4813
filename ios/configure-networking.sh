#!/bin/sh
# An Xcode build phase. A debug build may reach Metro and the development server
# over HTTP. A release build may not, and needs the server's address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the development server.' "$info_plist_path"
elif ! grep -Eqs "^API_BASE_URL *= *[\"']?https://" "$SRCROOT/../.env.production"; then
  echo 'error: API_BASE_URL in .env.production must be an https:// URL' >&2
  exit 1
fi
