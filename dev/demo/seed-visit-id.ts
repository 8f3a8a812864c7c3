/** Returns the id of the visit at `index` of a seed, so that a test can open its route. */
export function getSeedVisitId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}
