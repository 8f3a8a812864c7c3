import { pathToFileURL } from "node:url";

import { writeSeed, type Seed } from "@/dev/demo/seed";
import type { Store } from "@/store/store";

import { writeTemporaryFile } from "./temporary-files";

function writeSvgFile(svg: string): string {
  return pathToFileURL(writeTemporaryFile("picture.svg", svg)).href;
}

/** Writes `seed` to a store that has a catalogue. */
export function seedStore(store: Store, seed: Seed): Promise<void> {
  return writeSeed(store, seed, writeSvgFile);
}
