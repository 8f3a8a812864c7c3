type VersionParts = { month: string; revision: number };

function parseVersion(version: string): VersionParts {
  return { month: version.slice(0, 7), revision: Number(version.slice(8)) };
}

/**
 * Returns `YYYY.MM` of `date` in UTC, or the next `.N` of `previousVersion` when that month would
 * not be newer. Devices accept only a newer version, so a clock set back must not lower it.
 */
export function getNextVersion(previousVersion: string | undefined, date: Date): string {
  const month = date.toISOString().slice(0, 7).replace("-", ".");
  if (previousVersion === undefined) return month;
  const previous = parseVersion(previousVersion);
  return month > previous.month ? month : `${previous.month}.${previous.revision + 1}`;
}
