#!/bin/sh
# An Xcode build phase. It adds the Info.plist entries that depend on ENVFILE.
set -eu

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
env_path="$SRCROOT/../$ENVFILE"

# Prints the first group of the pattern $2 in the value of the setting $1.
match_setting() {
  if [ -f "$env_path" ]; then
    sed -En "s|^$1 *= *[\"']?$2.*|\1|p" "$env_path" | tail -n 1
  fi
}

# Google's SDK throws unless the reversed client id is one of the app's URL schemes.
google_client=$(match_setting GOOGLE_IOS_CLIENT_ID '([A-Za-z0-9-]+)\.apps\.googleusercontent\.com')
if [ -n "$google_client" ]; then
  plutil -replace CFBundleURLTypes \
    -json "[{\"CFBundleURLSchemes\": [\"com.googleusercontent.apps.$google_client\"]}]" "$info_plist_path"
fi

if [ "$CONFIGURATION" = Release ]; then
  for name in OPERATOR_NAME OPERATOR_EMAIL; do
    if [ -z "$(match_setting "$name" "([^\"' ])")" ]; then
      echo "error: $name in $ENVFILE must not be empty" >&2
      exit 1
    fi
  done

  # Info.plist allows plain HTTP, because a learner's link can name any host.
  # The API's host keeps App Transport Security.
  api_host=$(match_setting API_BASE_URL 'https://([A-Za-z0-9.-]+)')
  if [ -z "$api_host" ]; then
    echo "error: API_BASE_URL in $ENVFILE must be an https:// URL" >&2
    exit 1
  fi
  plutil -replace NSAppTransportSecurity.NSExceptionDomains \
    -json "{\"$api_host\": {\"NSExceptionAllowsInsecureHTTPLoads\": false}}" "$info_plist_path"
fi
