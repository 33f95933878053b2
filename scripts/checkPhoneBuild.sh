#!/usr/bin/env bash
# Builds both phone bundles and the native projects in a scratch folder, and checks what they ask for.
set -euo pipefail
root=$PWD
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT

npx expo export --platform ios --platform android --no-bytecode --output-dir "$scratch/bundles" >/dev/null
cp -r app.json package.json assets plugins modules "$scratch"
ln -s "$root/node_modules" "$scratch/node_modules"
cd "$scratch"
npx expo prebuild --no-install >/dev/null

has() { grep -qE "$1" "$2" || { echo "Missing from $2: $1"; exit 1; }; }
manifest=android/app/src/main/AndroidManifest.xml
has 'android:allowBackup="false"' $manifest
has 'dataExtractionRules="@xml/nothing_leaves"' $manifest
for permission in RECORD_AUDIO READ_EXTERNAL_STORAGE WRITE_EXTERNAL_STORAGE; do
  has "$permission\"[^>]*tools:node=\"remove\"" $manifest
done
has 'INTERNET" tools:node="remove"' android/app/src/release/AndroidManifest.xml
plist=$(ls ios/*/Info.plist)
has UIInterfaceOrientationLandscapeLeft "$plist"
if grep -E 'NSMicrophoneUsageDescription|UIBackgroundModes|FOREGROUND_SERVICE' "$plist" $manifest; then exit 1; fi

cd "$root"
for platform in apple android; do
  npx expo-modules-autolinking resolve --platform $platform --json >"$scratch/linked.json"
  has DeviceAudioModule "$scratch/linked.json"
done
echo "Phone bundles, prebuild and autolinking are as expected"
