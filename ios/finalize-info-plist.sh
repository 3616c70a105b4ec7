#!/bin/sh
# Xcode build phase: copies package.json's version into the built Info.plist and applies the rules
# of a release build.
set -eu

set_plist_value() {
  /usr/libexec/PlistBuddy -c "Set :$1 $2" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
set_plist_value CFBundleShortVersionString "$version"
set_plist_value CFBundleVersion "$version"

if [ "$CONFIGURATION" != Debug ]; then
  set_plist_value NSAppTransportSecurity:NSAllowsLocalNetworking false

  if [ "${PASSKEY_DOMAIN:-localhost}" = localhost ]; then
    echo "error: A release build requires PASSKEY_DOMAIN in ios/Local.xcconfig." >&2
    exit 1
  fi
fi
