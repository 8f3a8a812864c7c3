import { rotateEpochs } from "../accounts/accounts.js";
import { pruneMissingPhotos } from "../maintenance/prune-missing-photos.js";
import { parseOptions } from "./parse-options.js";
import { runServerCommand } from "./run-command.js";

await runServerCommand(async (context) => {
  const options = parseOptions({ "prune-missing-photos": { type: "boolean" } });
  if (options["prune-missing-photos"]) {
    console.log(`Photos whose file is missing: ${await pruneMissingPhotos(context)}.`);
  }
  console.log(`Accounts with a new epoch: ${await rotateEpochs(context.database)}.`);
});
