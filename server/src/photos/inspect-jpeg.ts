import sharp from "sharp";
import { ProblemError } from "../http/problem.js";
import { MAX_PHOTO_EDGE } from "./photo-schemas.js";

export type ImageSize = { width: number; height: number };

// Uploads are untrusted, so no decoder but JPEG's may read them. Each file is read only once.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg"] });
sharp.cache(false);

function throwInvalidJpeg(): never {
  throw new ProblemError("invalid_image", "`file` is not a complete JPEG image.");
}

/** Returns the upright size of the JPEG at `filePath`, or throws `invalid_image`. */
export async function inspectJpeg(filePath: string): Promise<ImageSize> {
  const image = sharp(filePath, { failOn: "truncated", limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwInvalidJpeg)).autoOrient;
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    throw new ProblemError(
      "invalid_image",
      `\`file\` is ${width}x${height} px; the limit is ${MAX_PHOTO_EDGE} px per edge.`,
    );
  }
  // The header does not reveal a truncated file. Decoding at a reduced scale does, cheaply.
  await image.resize(32, 32, { fit: "fill" }).raw().toBuffer().catch(throwInvalidJpeg);
  return { width, height };
}
