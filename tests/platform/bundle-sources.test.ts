import { findBundleProblems } from "@/scripts/bundle-sources";

const SOURCES = ["/index.ts", "/platform/native/services.ts", "/node_modules/library/dev/index.js"];

test("accepts a bundle of product code and libraries", () => {
  expect(findBundleProblems("ios", SOURCES)).toEqual([]);
});

test.each(["/dev/demo-data.ts", "/tests/support/test-store.ts", "/server/src/app.ts"])(
  "reports %s",
  (source) => {
    expect(findBundleProblems("ios", [...SOURCES, source])).toEqual([
      `The ios bundle contains ${source}.`,
    ]);
  },
);

test("reports a source map whose paths have another form", () => {
  const absoluteSources = SOURCES.map((source) => `/project${source}`);

  expect(findBundleProblems("android", absoluteSources)).toEqual([
    "The android source map does not list /platform/native/services.ts.",
  ]);
});
