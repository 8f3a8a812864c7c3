import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

function spawnNode(nodeArguments: string[], variables: Record<string, string>) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, LOG_LEVEL: "info", ...variables },
  });
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, errorOutput }));
  return { child, exit };
}

export function getCommandArguments(name: string, ...options: string[]) {
  return ["--import", "tsx", `src/commands/${name}.ts`, ...options];
}

export function runNodeProcess(nodeArguments: string[], variables: Record<string, string>) {
  const { child, exit } = spawnNode(nodeArguments, variables);
  child.stdout.resume();
  return exit;
}

/** Starts a server in a child process, and waits for the JSON log line that has its `url`. */
export async function startServerProcess(
  variables: Record<string, string>,
  nodeArguments = getCommandArguments("serve"),
) {
  const { child, exit } = spawnNode(nodeArguments, variables);
  const url = await new Promise<string>((resolve, reject) => {
    const lines = createInterface(child.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      if (!entry.url) return;
      lines.close();
      child.stdout.resume();
      resolve(entry.url);
    });
    void exit.then(({ errorOutput }) => reject(new Error(`The server exited: ${errorOutput}`)));
  });
  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return exit;
  }
  return { url, stop };
}
