type Environment = Record<string, string | undefined>;

function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s?#]+$/.test(text) && URL.canParse(text);
}

/** Throws unless `environment` has the variables that a release build compiles into the app. */
export function assertReleaseSettings(environment: Environment): void {
  const { EXPO_PUBLIC_API_URL: apiUrl = "", EXPO_PUBLIC_MAPBOX_TOKEN: token = "" } = environment;
  const problems: string[] = [];
  if (!isHttpsUrl(apiUrl)) {
    problems.push(`EXPO_PUBLIC_API_URL must be an https:// URL with no query, but is "${apiUrl}".`);
  }
  // The value is left out of the message because it may be a secret (sk.) token.
  if (!/^pk\.\S+$/.test(token)) {
    problems.push('EXPO_PUBLIC_MAPBOX_TOKEN must be a public Mapbox token, starting with "pk.".');
  }
  if (problems.length > 0) throw new Error(`Cannot build a release. ${problems.join(" ")}`);
}

/** Expo CLI sets NODE_ENV for a local release build, and EAS Build sets EAS_BUILD_PROFILE. */
export function isReleaseBuild(environment: Environment): boolean {
  const { NODE_ENV: mode, EAS_BUILD_PROFILE: profile = "development" } = environment;
  return mode === "production" || profile !== "development";
}
