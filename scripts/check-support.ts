import { execFileSync } from "node:child_process";

/** Runs a command and returns its standard output. Throws when it exits with an error. */
export function runCommand(
  command: string,
  commandArguments: string[],
  variables: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...variables },
    maxBuffer: Infinity,
    stdio: ["ignore", "pipe", "inherit"],
  });
}

/** Prints `problems` and sets a failing exit code, or prints `successMessage` if there are none. */
export function reportProblems(problems: string[], successMessage: string): void {
  if (problems.length === 0) {
    console.log(successMessage);
    return;
  }
  console.error(problems.join("\n"));
  process.exitCode = 1;
}
