type ArchiveErrorCause =
  /** The picked file could not be opened. */
  | "unreadable"
  /** Not a Yashiro archive. */
  | "foreign"
  /** A ZIP file that holds another ZIP file or several manifests. */
  | "nested"
  /** Written in a later format version. */
  | "newer"
  /** Encrypted, or compressed with a method other than Deflate. */
  | "unsupported"
  /** Truncated, failing a checksum, or lacking a file. */
  | "damaged"
  /** A value in the manifest breaks a rule. */
  | "invalid"
  | "tooLarge"
  | "diskFull";

export class ArchiveError extends Error {
  override readonly cause: ArchiveErrorCause;
  /** The file or manifest field at fault, which the user is shown. */
  readonly location: string | undefined;

  constructor(cause: ArchiveErrorCause, detail: string, location?: string) {
    super(`The archive operation failed (${cause}): ${detail}`);
    this.name = "ArchiveError";
    this.cause = cause;
    this.location = location;
  }
}

export function assertWithinLimit(
  name: string,
  value: number,
  limit: number,
  location?: string,
): void {
  if (value <= limit) return;
  throw new ArchiveError("tooLarge", `${name} is ${value}, over ${limit}.`, location);
}
