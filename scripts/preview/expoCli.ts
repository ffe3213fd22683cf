export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The project uses no Expo service, so the CLI must also start without a network or an account. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...process.env };
