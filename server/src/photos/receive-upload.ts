import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import busboy, { type Busboy } from "busboy";
import type { Request } from "express";
import { ProblemError } from "../http/problem.js";
import { MAX_PHOTO_BYTES } from "./photo-schemas.js";

type Upload = { fields: Record<string, string>; byteCount: number };

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 1000;
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;

function createTooLargeError(): ProblemError {
  return new ProblemError("payload_too_large", `\`file\` exceeds ${MAX_PHOTO_BYTES} bytes.`);
}

function createMalformedError(cause: string): ProblemError {
  return new ProblemError("invalid_request", `Invalid multipart body: ${cause}.`);
}

function createParser(request: Request): Busboy {
  // busboy reports a file that reaches `fileSize` as truncated.
  const limits = {
    files: 1,
    fileSize: MAX_PHOTO_BYTES + 1,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  try {
    return busboy({ headers: request.headers, limits });
  } catch (error) {
    throw createMalformedError((error as Error).message);
  }
}

/**
 * Streams the part named "file" to `writeFile` and collects the fields before and after it. On a
 * failure, `writeFile` has settled too, so the caller can delete what it wrote.
 */
export async function receiveUpload(
  request: Request,
  writeFile: (content: Readable) => Promise<number>,
): Promise<Upload> {
  if (Number(request.headers["content-length"]) > MAX_BODY_BYTES) throw createTooLargeError();
  const parser = createParser(request);
  const fields = new Map<string, string>();
  let fileWrite: Promise<number> | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      const rejectMalformed = (error: Error): void => reject(createMalformedError(error.message));
      parser.on("field", (name, value) => fields.set(name, value));
      parser.on("file", (name, content) => {
        // A failure of the parser or of `writeFile` also destroys `content`. Each is reported below.
        content.on("error", () => {});
        content.on("limit", () => reject(createTooLargeError()));
        if (name !== "file") return reject(createMalformedError('expected a part named "file"'));
        fileWrite = writeFile(content);
        fileWrite.catch((error) =>
          parser.errored ? rejectMalformed(parser.errored) : reject(error),
        );
      });
      parser.on("filesLimit", () => reject(createMalformedError("more than one file")));
      parser.on("fieldsLimit", () => reject(createMalformedError("too many fields")));
      parser.on("error", rejectMalformed);
      parser.on("finish", resolve);
      finished(request).catch(rejectMalformed);
      request.pipe(parser);
    });
  } catch (error) {
    // Discarding the rest of the body lets a client that is still sending read the reply.
    request.unpipe(parser).resume();
    parser.destroy();
    await Promise.allSettled([fileWrite]);
    throw error;
  }

  if (!fileWrite) throw createMalformedError('expected a part named "file"');
  return { fields: Object.fromEntries(fields), byteCount: await fileWrite };
}
