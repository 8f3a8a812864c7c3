/** The part of expo-file-system that the adapters use, in memory and with its preconditions. */
export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = {
  cache: "file:///cache",
  document: "file:///documents",
  availableDiskSpace: 500,
};

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(Paths.cache).add(Paths.document);
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return this.uri.split("/").at(-1)!;
  }

  get exists() {
    return files.has(this.uri) || directories.has(this.uri);
  }

  protected assertExists(expected: boolean) {
    if (this.exists !== expected) throw new Error(`${this.uri}: exists is ${this.exists}.`);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent) this.assertExists(false);
    directories.add(this.uri);
  }

  list() {
    this.assertExists(true);
    const uris = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directories.delete(this.uri);
  }
}

export class File extends Entry {
  get size() {
    return this.bytesSync().length;
  }

  bytesSync() {
    this.assertExists(true);
    return files.get(this.uri)!;
  }

  async bytes() {
    return this.bytesSync();
  }

  create() {
    this.assertExists(false);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf("/"));
    if (!directories.has(parentUri)) throw new Error(`${parentUri} does not exist.`);
    files.set(this.uri, bytes);
  }

  delete() {
    this.assertExists(true);
    files.delete(this.uri);
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (!overwrite) destination.assertExists(false);
    destination.write(this.bytesSync());
  }

  async move(destination: File, options?: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    this.assertExists(true);
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.bytesSync().slice(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) => this.write(Uint8Array.of(...this.bytesSync(), ...bytes)),
      close: closeHandle,
    };
    return handle;
  }
}

export const closeHandle = jest.fn();
