# The Podfile's declarations for the Audio Unit target.

# These need an application window, or serve only the app.
APP_ONLY_MODULES = %w[
  expo-dev-client
  expo-dev-launcher
  expo-dev-menu
  expo-dev-menu-interface
  expo-document-picker
  expo-sharing
  expo-splash-screen
  expo-sqlite
  expo-system-ui
  pulse-engine
].freeze

AUTOLINKING_COMMAND = [
  'node', '--no-warnings', '--eval', "require('expo/bin/autolinking')",
  'expo-modules-autolinking', 'react-native-config', '--json', '--platform', 'ios'
].freeze

def use_audio_unit_pods!
  project_root = File.expand_path('../../..', __dir__)

  pod 'PulseEngineCore', path: '../modules/pulse-engine'
  use_expo_modules!(searchPaths: [File.join(project_root, 'targets')], exclude: APP_ONLY_MODULES)

  # Every community module is linked, even one that the view does not use. The generated component
  # provider is shared with the app, and crashes at start-up if a class that it names is missing.
  config = use_native_modules!(AUTOLINKING_COMMAND)

  use_react_native!(path: config[:reactNativePath], app_path: project_root)
end

# CocoaPods limits an extension's pods to extension-safe APIs, under which React Native and Expo do
# not compile. The extension's own sources keep the limit.
def allow_application_apis_in_pods(installer)
  installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
    configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
  end
end
