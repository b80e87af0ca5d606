#!/bin/sh
# An Xcode build phase. Debug builds may use HTTP on the local network. Release builds require HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the development server.' "$info_plist"
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
api_url=$(grep -s '^API_URL=' "$env_file" | tail -n 1 | cut -d = -f 2- | tr -d "\"'")
if ! printf '%s\n' "$api_url" | grep -Eq '^https://[^[:space:]/][^[:space:]]*$'; then
  echo "error: API_URL in $env_file must be an https:// URL, received \"$api_url\"" >&2
  exit 1
fi
