#!/bin/sh
# An Xcode build phase. Info.plist allows plain HTTP, because a learner's link can
# name any host. A release build keeps App Transport Security for the API's host.
set -eu

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the development server.' "$info_plist_path"
  exit 0
fi

api_host=$(sed -En "s|^API_BASE_URL *= *[\"']?https://([A-Za-z0-9.-]+).*|\1|p" "$SRCROOT/../.env.production" | tail -n 1)
if [ -z "$api_host" ]; then
  echo 'error: API_BASE_URL in .env.production must be an https:// URL' >&2
  exit 1
fi
plutil -replace NSAppTransportSecurity.NSExceptionDomains \
  -json "{\"$api_host\": {\"NSExceptionAllowsInsecureHTTPLoads\": false}}" "$info_plist_path"
