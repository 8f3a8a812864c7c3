import { rotateEpochs } from "../accounts/accounts.js";
import { forgetMissingPhotos } from "../maintenance/forget-missing-photos.js";
import { parseOptions } from "./parse-options.js";
import { runServerCommand } from "./run-command.js";

await runServerCommand(async (context) => {
  const options = parseOptions({ "forget-missing-photos": { type: "boolean" } });
  if (options["forget-missing-photos"]) {
    console.log(`Photos whose file is missing: ${await forgetMissingPhotos(context)}.`);
  }
  console.log(`Accounts with a new epoch: ${await rotateEpochs(context.database)}.`);
});
