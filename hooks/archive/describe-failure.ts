import type { TFunction } from "i18next";

import { ArchiveError } from "@/model/archive/archive-error";
import {
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_COUNT,
} from "@/model/archive/archive-format";

const BYTES_PER_MEGABYTE = 1_000_000;

const LIMITS = {
  recordCount: MAX_RECORD_COUNT,
  textMegabytes: MAX_MANIFEST_BYTE_COUNT / BYTES_PER_MEGABYTE,
  photoMegabytes: MAX_PHOTO_BYTE_COUNT / BYTES_PER_MEGABYTE,
};

type FailureText = { title: string; message: string; location?: string };

export function describeFailure(t: TFunction, error: unknown): FailureText {
  const { cause, location } =
    error instanceof ArchiveError ? error : { cause: "unexpected" as const, location: undefined };
  return {
    title: t(`archive.error.${cause}.title`),
    message: t(`archive.error.${cause}.message`, LIMITS),
    location,
  };
}
