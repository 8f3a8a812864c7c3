import { union } from "es-toolkit";
import { existsSync, readFileSync } from "node:fs";

import { reportProblems, runCommand } from "@/scripts/check-support";

const GENERATORS = [
  {
    npmArguments: ["run", "generate:api"],
    outputPaths: ["server/openapi.json", "api/schema.d.ts"],
  },
  {
    npmArguments: ["run", "catalogue:bundle", "--prefix", "server"],
    outputPaths: ["assets/catalogue"],
  },
  {
    npmArguments: ["run", "db:generate", "--prefix", "server"],
    outputPaths: ["server/migrations"],
  },
];

/** Returns the content of each tracked or new file under `outputPaths`, by path. */
function readFiles(outputPaths: string[]): Map<string, string> {
  const gitArguments = ["ls-files", "--cached", "--others", "--", ...outputPaths];
  const filePaths = runCommand("git", gitArguments).split("\n").filter(existsSync);
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, "utf8")]));
}

function regenerateFiles({ npmArguments, outputPaths }: (typeof GENERATORS)[number]): string[] {
  const command = `npm ${npmArguments.join(" ")}`;
  const oldFiles = readFiles(outputPaths);
  runCommand("npm", npmArguments);
  const newFiles = readFiles(outputPaths);
  if (newFiles.size === 0) return [`"${command}" wrote nothing to ${outputPaths.join(", ")}.`];
  return union([...oldFiles.keys()], [...newFiles.keys()])
    .filter((filePath) => oldFiles.get(filePath) !== newFiles.get(filePath))
    .map((filePath) => `${filePath} was out of date. "${command}" has updated it; commit it.`);
}

reportProblems(GENERATORS.flatMap(regenerateFiles), "The generated files are current.");
