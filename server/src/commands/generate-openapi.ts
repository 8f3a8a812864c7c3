import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../http/openapi.js";
import { routes } from "../routes.js";

const document = createOpenApiDocument(routes);
await writeFile(
  new URL("../../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
