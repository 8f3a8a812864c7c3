import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { writeSeed, type Seed } from "@/dev/demo/seed";
import type { Store } from "@/store/store";

import { createTemporaryDirectory } from "./temporary-files";

function writeSvgFile(svg: string): string {
  const filePath = path.join(createTemporaryDirectory(), `${randomUUID()}.svg`);
  writeFileSync(filePath, svg);
  return pathToFileURL(filePath).href;
}

/** Writes `seed` to a store that has a catalogue. */
export function seedStore(store: Store, seed: Seed): Promise<void> {
  return writeSeed(store, seed, writeSvgFile);
}
