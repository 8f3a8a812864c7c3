import { execFile, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, "dev");

export type Command = [executable: string, ...args: string[]];

export type Variables = Record<string, string | undefined>;

export type RunningProcess = {
  /** Resolves when the process ends, whatever the cause. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
};

type ProcessOptions = { directory: string; variables: Variables; onOutput(text: string): void };

function createEnvironment(variables: Variables): SpawnOptions["env"] {
  return { ...process.env, ...variables };
}

/** Runs a command to its end. The error of a failed command holds its output. */
export async function runCommand(
  [command, ...args]: Command,
  directory: string,
  variables: Variables,
): Promise<void> {
  try {
    await promisify(execFile)(command, args, { cwd: directory, env: createEnvironment(variables) });
  } catch (error) {
    const { message, stdout = "" } = error as Error & { stdout?: string };
    throw new Error(`${message}${stdout}`);
  }
}

/** Starts a command in its own process group, so that `stop` also ends its children. */
export function startProcess(
  [command, ...args]: Command,
  { directory, variables, onOutput }: ProcessOptions,
): RunningProcess {
  const child = spawn(command, args, {
    cwd: directory,
    env: createEnvironment(variables),
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  child.stdout.setEncoding("utf8").on("data", onOutput);
  child.stderr.setEncoding("utf8").on("data", onOutput);

  function signalGroup(): void {
    if (child.pid && child.exitCode === null && child.signalCode === null) process.kill(-child.pid);
  }
  process.once("exit", signalGroup);
  const exited = once(child, "close").finally(() => process.off("exit", signalGroup));

  return {
    exited,
    async stop() {
      signalGroup();
      await exited;
    },
  };
}
