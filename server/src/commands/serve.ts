import { assertDatabaseMigrated } from "../database/migrate.js";
import { startServer } from "../server.js";
import { parseOptions } from "./parse-options.js";
import { runServerCommand } from "./run-command.js";
import { upgradeDatabase } from "./upgrade-database.js";

await runServerCommand(async (context) => {
  const options = parseOptions({ migrate: { type: "boolean" } });
  if (options.migrate) await upgradeDatabase(context.database);
  await assertDatabaseMigrated(context.database);
  const server = await startServer(context);
  // The listeners stay, because npm and the terminal can each deliver the same signal.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  context.logger.info({ url: server.url }, "The server is listening");

  context.logger.info({ signal: await stopSignal }, "The server is shutting down");
  await server.stop();
});
