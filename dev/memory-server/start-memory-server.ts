import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";

import { z } from "zod";

import { startMemoryServer } from "./memory-server";

const optionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(3100),
  "delay-ms": z.coerce.number().min(0).default(0),
  fault: z
    .union([z.enum(["dropRequest", "dropReply"]), z.coerce.number().int().min(200).max(599)], {
      error: "Expected dropRequest, dropReply or an HTTP status",
    })
    .optional(),
  "fault-prefix": z.string().default(""),
});

async function runMemoryServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string" },
      "delay-ms": { type: "string" },
      fault: { type: "string" },
      "fault-prefix": { type: "string" },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));

  const server = await startMemoryServer({
    port: options.port,
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  server.setFaultSelector(async (request) => {
    await setTimeout(options["delay-ms"]);
    return request.startsWith(options["fault-prefix"]) ? options.fault : undefined;
  });
  console.log(`The in-memory server is listening at ${server.apiUrl}`);
}

runMemoryServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
