#!/bin/sh
# Archives the app and signs it for the App Store, into ios/build/release.
set -eu

: "${PHRASETRAIL_APPLE_TEAM_ID:?}" "${PHRASETRAIL_BUILD_NUMBER:?}"
cd "$(dirname "$0")"
archive_path=build/release/Phrasetrail.xcarchive

run_xcodebuild() {
  xcodebuild "$@" -archivePath "$archive_path" -allowProvisioningUpdates \
    -authenticationKeyPath "${PHRASETRAIL_APPLE_KEY_FILE:?}" \
    -authenticationKeyID "${PHRASETRAIL_APPLE_KEY_ID:?}" \
    -authenticationKeyIssuerID "${PHRASETRAIL_APPLE_ISSUER_ID:?}"
}

run_xcodebuild archive -workspace Phrasetrail.xcworkspace -scheme Phrasetrail -destination generic/platform=iOS
run_xcodebuild -exportArchive -exportOptionsPlist Config/ExportOptions.plist -exportPath build/release
