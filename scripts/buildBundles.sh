#!/usr/bin/env bash
# Builds each platform's release bundle in build/bundles and compiles it to Hermes bytecode.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in android ios; do
  output_directory="build/bundles/$platform"
  mkdir -p "$output_directory"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js \
    --bundle-output "$output_directory/index.bundle" \
    --assets-dest "$output_directory"
  "$hermesc" -O -w -emit-binary -out "$output_directory/index.hbc" "$output_directory/index.bundle"
  echo "Compiled $output_directory/index.hbc"
done
