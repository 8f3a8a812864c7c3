import { runDatabaseCommand } from "./run-command.js";
import { upgradeDatabase } from "./upgrade-database.js";

await runDatabaseCommand(async (database) => {
  await upgradeDatabase(database);
  console.log("The database is up to date.");
});
