const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|e2e|bench|scripts|server)\//;
/** Its presence proves that the paths have the form that the pattern assumes. */
const REQUIRED_SOURCE = "/platform/native/services.ts";

/** `sources` are the project-relative module paths in the source map of the `platform` bundle. */
export function findBundleProblems(platform: string, sources: string[]): string[] {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.includes(REQUIRED_SOURCE)) {
    problems.push(`The ${platform} source map does not list ${REQUIRED_SOURCE}.`);
  }
  return problems;
}
