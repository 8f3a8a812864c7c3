import { parseArgs, type ParseArgsConfig } from "node:util";
import { OperatorError } from "../operator-error.js";

type OptionsConfig = NonNullable<ParseArgsConfig["options"]>;

type OptionValues<Options extends OptionsConfig> = ReturnType<
  typeof parseArgs<{ options: Options }>
>["values"];

/** Parses the command line. An unknown or malformed option is an OperatorError. */
export function parseOptions<Options extends OptionsConfig>(
  options: Options,
): OptionValues<Options> {
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    const names = Object.keys(options).map((name) => `--${name}`);
    throw new OperatorError(`${(error as Error).message}. Options: ${names.join(", ")}.`);
  }
}

export function requireOption<Name extends string>(
  values: Partial<Record<NoInfer<Name>, string>>,
  name: Name,
): string {
  const value = values[name];
  if (!value) throw new OperatorError(`The option --${name} is required.`);
  return value;
}
