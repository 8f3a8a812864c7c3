import { z } from "zod";

export const MAX_CUSTOM_SHRINE_NAME_LENGTH = 100;

/** Below this zoom a fingertip covers more than a town block, so the pin would be a guess. */
export const MIN_PIN_ZOOM = 12;

export type CustomShrineErrorCode = "nameRequired" | "nameTooLong" | "zoomTooLow" | "outsideJapan";

function createIssue(code: CustomShrineErrorCode): { message: CustomShrineErrorCode } {
  return { message: code };
}

export const customShrineFormSchema = z.object({
  name: z
    .string()
    .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .min(1, createIssue("nameRequired"))
    .max(MAX_CUSTOM_SHRINE_NAME_LENGTH, createIssue("nameTooLong")),
  pin: z
    .object({ lat: z.number(), lng: z.number(), zoom: z.number() })
    .refine((pin) => pin.zoom >= MIN_PIN_ZOOM, createIssue("zoomTooLow")),
});

export type CustomShrineForm = z.infer<typeof customShrineFormSchema>;
