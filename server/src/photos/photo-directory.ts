import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { access, mkdir, open, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Logger } from "pino";

export type PhotoFile = { accountId: string; fileName: string };

export function createPhotoFile(accountId: string): PhotoFile {
  return { accountId, fileName: `${randomUUID()}.jpg` };
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, "r");
  await handle.sync().finally(() => handle.close());
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/**
 * Files live at `<account id>/<random name>.jpg`. Each upload writes a new file, and a row points
 * at it only once it is durable, so a partial file is never served and no file is overwritten.
 */
export class PhotoDirectory {
  private readonly rootPath: string;
  private readonly logger: Logger;

  constructor(rootPath: string, logger: Logger) {
    this.rootPath = path.resolve(rootPath);
    this.logger = logger;
  }

  getPath(file: PhotoFile): string {
    return path.join(this.rootPath, file.accountId, file.fileName);
  }

  /** Resolves with the byte count once the file and its directory entries are on disk. */
  async writeFile(file: PhotoFile, content: Readable): Promise<number> {
    const accountPath = path.join(this.rootPath, file.accountId);
    await mkdir(accountPath, { recursive: true });
    const output = createWriteStream(this.getPath(file), { flags: "wx", flush: true });
    await pipeline(content, output);
    await Promise.all([syncDirectory(accountPath), syncDirectory(this.rootPath)]);
    return output.bytesWritten;
  }

  /** Rejects if the account's directory cannot be reached, as when its volume is not mounted. */
  assertAccountDirectory(accountId: string): Promise<void> {
    return access(path.join(this.rootPath, accountId));
  }

  /** Resolves with undefined if the file does not exist. */
  async getModificationTime(file: PhotoFile): Promise<number | undefined> {
    return (await stat(this.getPath(file)).catch(ignoreMissingFile))?.mtimeMs;
  }

  async listFileNames(accountId: string): Promise<string[]> {
    return (await readdir(path.join(this.rootPath, accountId)).catch(ignoreMissingFile)) ?? [];
  }

  deleteFile(file: PhotoFile): Promise<boolean> {
    return this.deletePath(this.getPath(file));
  }

  deleteAccountFiles(accountId: string): Promise<boolean> {
    return this.deletePath(path.join(this.rootPath, accountId));
  }

  /** A failure is only logged: no row points at the files, and the cleanup job retries. */
  private async deletePath(targetPath: string): Promise<boolean> {
    try {
      await rm(targetPath, { recursive: true, force: true, maxRetries: 2 });
      return true;
    } catch (error) {
      this.logger.error({ err: error }, "Deleting photo files failed");
      return false;
    }
  }
}
