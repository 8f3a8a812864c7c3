import type { Command, Variables } from "./processes";

/** Returns the command line that runs the installed Expo CLI with `args`. */
export function createExpoCommand(...args: string[]): Command {
  return [process.execPath, require.resolve("expo/bin/cli"), ...args];
}

/** The project uses no Expo service, so the CLI needs no network. */
export const EXPO_VARIABLES: Variables = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  BROWSER: "none",
};
