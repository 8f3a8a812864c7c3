import { seedFeaturedCatalogue } from "../catalogue/featured-catalogue.js";
import { runDatabaseCommand } from "./run-command.js";

await runDatabaseCommand(async (database) => {
  const { kind, version } = await seedFeaturedCatalogue(database);
  console.log(`The server has the ${kind} catalogue ${version}.`);
});
