import { evaluateReadings, type ReadingOutcome } from "../catalogue/import/evaluate-readings.js";
import { loadTokenizer } from "../catalogue/readings/tokenizer.js";
import { readSources } from "../catalogue/sources/read-sources.js";
import { OperatorError } from "../operator-error.js";
import { parseOptions, requireOption } from "./parse-options.js";
import { runCommand } from "./run-command.js";

const MINIMUM_EXACT_PERCENT = 70;

function calculatePercent(outcomes: ReadingOutcome[], field: keyof ReadingOutcome): number {
  return (100 * outcomes.filter((outcome) => outcome[field]).length) / (outcomes.length || 1);
}

function formatOutcomes(outcomes: ReadingOutcome[]): string {
  const format = (field: keyof ReadingOutcome): string =>
    `${calculatePercent(outcomes, field).toFixed(1)}%`;
  return `${outcomes.length} readings, ${format("isExact")} exact, ${format("isIndexed")} with alternatives, ${format("isBaselineExact")} by kuromoji alone`;
}

await runCommand(async () => {
  const options = parseOptions({ "source-directory": { type: "string" } });
  const sources = await readSources(requireOption(options, "source-directory"));
  const allOutcomes: ReadingOutcome[] = [];
  for (const outcomes of evaluateReadings(sources, await loadTokenizer())) {
    console.log(`Held out: ${formatOutcomes(outcomes)}`);
    allOutcomes.push(...outcomes);
  }
  console.log(`Total: ${formatOutcomes(allOutcomes)}`);
  if (calculatePercent(allOutcomes, "isExact") < MINIMUM_EXACT_PERCENT) {
    throw new OperatorError(`Expected at least ${MINIMUM_EXACT_PERCENT}% exact readings in total.`);
  }
});
