import { PhotoFileError, type PhotoFileErrorCause } from "@/store/photo-files";

export function getPhotoErrorCause(error: unknown): PhotoFileErrorCause {
  return error instanceof PhotoFileError ? error.cause : "unreadable";
}
