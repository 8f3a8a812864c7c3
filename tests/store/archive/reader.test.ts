import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from "fflate";

import { ArchiveError } from "@/model/archive/archive-error";
import { listManifestPhotos } from "@/model/archive/manifest";
import { listZipEntries } from "@/store/archive/zip-directory";
import { readManifestJson, rewriteFiles, rewriteManifest } from "@/tests/support/archive-edits";
import {
  addCollection,
  createMemoryDocument,
  exportBytes,
  openBytes,
} from "@/tests/support/archive-files";
import { createTestStore } from "@/tests/support/test-store";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

let bytes: Uint8Array;
let expectedContent: Awaited<ReturnType<typeof readContent>>;

async function readContent(file: Uint8Array) {
  const archive = await openBytes(file);
  const photos = await Promise.all(listManifestPhotos(archive.manifest).map(archive.readPhoto));
  return { manifest: archive.manifest, photos };
}

/** Resolves to null for a refusal. Any other error fails the test. */
function readContentOrRefusal(file: Uint8Array) {
  return readContent(file).catch((error) => {
    if (error instanceof ArchiveError) return null;
    throw error;
  });
}

beforeAll(async () => {
  const store = await createTestStore();
  await addCollection(store);
  bytes = await exportBytes(store);
  expectedContent = await readContent(bytes);
});

describe("an archive that was extracted and compressed again", () => {
  const listFiles = () => Object.entries(unzipSync(bytes));

  test("on macOS is read, with its directory, metadata and data descriptors", async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    function addEntry(path: string, content: Uint8Array) {
      const entry = new ZipDeflate(path);
      zip.add(entry);
      entry.push(content, true);
    }
    addEntry("御朱印/.DS_Store", strToU8("Bud1"));
    for (const [path, content] of listFiles().reverse()) {
      addEntry(`御朱印/${path}`, content);
      addEntry(`__MACOSX/御朱印/${path.replace(/[^/]+$/, "._$&")}`, strToU8("Mac OS X"));
    }
    zip.end();

    expect(await readContent(new Uint8Array(Buffer.concat(chunks)))).toEqual(expectedContent);
  });

  test("on Windows is read, with backslashes in its paths", async () => {
    const files = listFiles().map(([path, content]) => [
      `yashiro\\${path.replace("/", "\\")}`,
      content,
    ]);

    expect(await readContent(zipSync(Object.fromEntries(files)))).toEqual(expectedContent);
  });

  test("is read after an editor gave the manifest a byte order mark and CRLF", async () => {
    const edited = rewriteFiles(bytes, (files) => {
      const text = strFromU8(files["manifest.json"]).replaceAll("\n", "\r\n");
      files["manifest.json"] = strToU8(`\ufeff${text}`);
    });

    expect(await readContent(edited)).toEqual(expectedContent);
  });
});

test("an entry that starts past 4 GB is located through its ZIP64 fields", async () => {
  // fflate takes an entry's size from its chunks' lengths, so no 5 GB have to exist.
  const largeByteCount = 5 * 2 ** 30;
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, size] of [["large", largeByteCount] as const, ["last", 1] as const]) {
    const entry: Parameters<Zip["add"]>[0] = { filename, size, crc: 0, compression: 0 };
    zip.add(entry);
    entry.ondata!(null, { length: size } as Uint8Array<ArrayBuffer>, true);
  }
  zip.end();
  const directory = chunks.pop()!;
  const directoryOffset = chunks.reduce((offset, chunk) => offset + chunk.length, 0);
  const padding = new Uint8Array(100_000);
  const tail = createMemoryDocument(new Uint8Array(Buffer.concat([padding, directory])));

  const entries = await listZipEntries({
    ...tail,
    byteCount: directoryOffset + directory.length,
    read: (offset, length) => tail.read(offset - directoryOffset + padding.length, length),
  });

  const largeEntryByteCount = chunks[0].length + largeByteCount + chunks[2].length;
  expect(entries).toMatchObject([
    { path: "large", byteCount: largeByteCount, headerOffset: 0 },
    { path: "last", byteCount: 1, headerOffset: largeEntryByteCount },
  ]);
});

describe("the reader", () => {
  test("refuses arbitrary bytes", () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (file) => {
        expect(await readContentOrRefusal(file)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  test("refuses an archive that is truncated at any offset", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
        expect(await readContentOrRefusal(bytes.slice(0, byteCount))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  test.each(["stored", "deflated"])("never misreads a %s archive with changed bytes", (method) => {
    const original = method === "stored" ? bytes : rewriteFiles(bytes, () => {});
    const changesArbitrary = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });

    return fc.assert(
      fc.asyncProperty(changesArbitrary, async (changes) => {
        const copy = original.slice();
        // Counted from the end, so that small values hit the central directory.
        for (const [distance, value] of changes) copy[copy.length - 1 - distance] = value;
        expect([null, expectedContent]).toContainEqual(await readContentOrRefusal(copy));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("throws only refusals when any manifest field holds any value", () => {
    function listPaths(value: unknown): string[][] {
      if (typeof value !== "object" || value === null) return [];
      return Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map((path) => [key, ...path]),
      ]);
    }
    const pathArbitrary = fc.constantFrom(...listPaths(readManifestJson(bytes)));

    return fc.assert(
      fc.asyncProperty(pathArbitrary, fc.jsonValue({ maxDepth: 2 }), async (path, value) => {
        const edited = rewriteManifest(bytes, (manifest) => {
          path.slice(0, -1).reduce((parent, key) => parent[key], manifest)[path.at(-1)!] = value;
        });
        await expect(readContentOrRefusal(edited)).resolves.toBeDefined();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
