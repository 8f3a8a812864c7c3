import type { NameKind } from "../names/classify-name.js";
import { getNameKey, getStemKey } from "../names/fold-name.js";
import { hasJapaneseScript, parseLabel, type ParsedLabel } from "../names/parse-label.js";
import { parseKnownReading } from "../readings/known-reading.js";
import { convertLatinName } from "../readings/romanize-name.js";
import type { SourceRecord } from "../sources/source-record.js";

export type NamedRecord = SourceRecord & {
  kind: NameKind;
  /** Empty when `kind` is `unnamed`. */
  name: string;
  nameKey: string;
  stemKey: string;
  /** Hiragana for the whole of `name`. */
  reading?: string;
  aliases: string[];
};

/** For an element labelled in Latin script: its Japanese name, or else a romanized one. */
function selectUsableLabel(labels: ParsedLabel[]): Pick<ParsedLabel, "kind" | "name"> {
  return (
    labels.find(({ name }) => hasJapaneseScript(name)) ??
    labels.find(({ name }) => convertLatinName(name)) ?? { kind: "unnamed", name: "" }
  );
}

function nameRecord(record: SourceRecord): NamedRecord[] {
  const label = parseLabel(record.label);
  if (label.kind === "other") return [];
  const labels = [label, ...record.otherLabels.map(parseLabel)];
  const { kind, name } = hasJapaneseScript(record.label) ? label : selectUsableLabel(labels);
  const names = labels.flatMap((other) => [other.name, ...other.aliases]);
  return [
    {
      ...record,
      kind,
      name,
      nameKey: getNameKey(name),
      stemKey: getStemKey(name),
      reading: [...record.readings, ...label.readings]
        .map((text) => parseKnownReading(name, text))
        .find(Boolean),
      aliases: name ? names.filter((alias) => alias !== "" && alias !== name) : [],
    },
  ];
}

export function listRecordNames(records: NamedRecord[]): string[] {
  return records.flatMap((record) => [record.name, ...record.aliases]);
}

/** Gives each record a clean name, and omits temples, tombs and other things that are no shrine. */
export function nameRecords(records: SourceRecord[]): NamedRecord[] {
  return records.flatMap(nameRecord);
}
