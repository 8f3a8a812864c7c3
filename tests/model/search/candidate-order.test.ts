import fc from "fast-check";

import { splitIntoOrderedBatches } from "@/model/search/candidate-order";

function splitKeys(keys: number[], firstBatchSize: number) {
  const batches = splitIntoOrderedBatches([...keys.keys()], (index) => keys[index], firstBatchSize);
  return [...batches].map((batch) => batch.map((index) => keys[index]));
}

describe("splitIntoOrderedBatches", () => {
  it("starts with the smallest keys and grows", () => {
    expect(splitKeys([6, 2, 5, 1, 4, 3], 1)).toEqual([[1], [2, 3], [6, 5, 4]]);
  });

  it("keeps keys that truncation may have reordered in one batch", () => {
    expect(splitKeys([0.5, 0.5 + 3e-9, 0.5 + 6e-9, 0.6], 1).at(-1)).toEqual([0.6]);
  });

  it("yields every key once, in batches that do not overlap", () => {
    const compareKeys = (left: number, right: number) => left - right;
    fc.assert(
      fc.property(fc.array(fc.nat(30), { size: "medium" }), fc.nat(5), (keys, extraCount) => {
        const batches = splitKeys(keys, 1 + extraCount);
        expect(batches.flatMap((batch) => batch.sort(compareKeys))).toEqual(keys.sort(compareKeys));
      }),
      { seed: 21 },
    );
  });
});
