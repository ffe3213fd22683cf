#!/bin/bash
# The extension's last build phase: embeds the view's Hermes bundle and the privacy manifest.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

cd "$(dirname "$0")/../../.."
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PROJECT_ROOT/index.plugin.ts"
# The app's phase writes main.jsbundle to the same build directory.
export BUNDLE_NAME=plugin
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('expo/bin/cli')")"
export CLI_PATH

# Debug builds embed the production bundle too: a host loads the extension without Metro, and a
# development bundle can exceed an extension's memory limit.
CONFIGURATION=Release /bin/bash node_modules/react-native/scripts/react-native-xcode.sh

# Each executable needs its own manifest, and the extension uses no API that the app does not.
cp "$PROJECT_DIR/$PROJECT_NAME/PrivacyInfo.xcprivacy" \
  "$CONFIGURATION_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
