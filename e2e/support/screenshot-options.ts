import path from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { LANGUAGES } from "@/model/language";

export const LAYOUTS = {
  regular: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 568 }, textScale: 1 },
  "large-text": { viewport: { width: 390, height: 844 }, textScale: 2 },
  "small-large-text": { viewport: { width: 320, height: 568 }, textScale: 2 },
};

function createListSchema<const Value extends string>(values: readonly Value[]) {
  return z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(z.enum(values)));
}

const optionsSchema = z.object({
  "output-directory": z.string().transform((directory) => path.resolve(directory)),
  scenes: z.string().transform((pattern) => new RegExp(pattern)),
  languages: createListSchema(LANGUAGES),
  schemes: createListSchema(["light", "dark"]),
  layouts: createListSchema(Object.keys(LAYOUTS) as (keyof typeof LAYOUTS)[]),
  "pixel-ratio": z.coerce.number().min(1).max(3),
});

type ScreenshotOptions = z.output<typeof optionsSchema> & { fileFilters: string[] };

/** Parses the arguments of `npm run screenshots`. Positional arguments select scene files. */
export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      "output-directory": { type: "string", default: "screenshots" },
      scenes: { type: "string", default: "" },
      languages: { type: "string", default: "en,ja" },
      schemes: { type: "string", default: "light,dark" },
      layouts: { type: "string", default: "regular,small,large-text" },
      "pixel-ratio": { type: "string", default: "1" },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return { ...result.data, fileFilters: positionals };
}
