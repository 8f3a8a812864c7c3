import { evaluateReadings } from "../catalogue/readings/evaluate-readings.js";
import { loadTokenizer } from "../catalogue/readings/tokenizer.js";
import { readSources } from "../catalogue/sources/read-sources.js";
import { OperatorError } from "../operator-error.js";
import { parseOptions, requireOption } from "./parse-options.js";
import { runCommand } from "./run-command.js";

const MINIMUM_EXACT_PERCENT = 70;

await runCommand(async () => {
  const options = parseOptions({ "source-directory": { type: "string" } });
  const sources = await readSources(requireOption(options, "source-directory"));
  for (const result of evaluateReadings(sources, await loadTokenizer())) {
    const { heldOutCount, exactCount, indexedCount, baselineCount } = result;
    const getPercent = (count: number): string => ((100 * count) / heldOutCount).toFixed(1);
    console.log(
      `${heldOutCount} held out: ${getPercent(exactCount)}% exact, ${getPercent(indexedCount)}% with alternatives, ${getPercent(baselineCount)}% by kuromoji alone`,
    );
    if (heldOutCount === 0 || 100 * exactCount < MINIMUM_EXACT_PERCENT * heldOutCount) {
      throw new OperatorError(`Expected at least ${MINIMUM_EXACT_PERCENT}% exact readings.`);
    }
  }
});
