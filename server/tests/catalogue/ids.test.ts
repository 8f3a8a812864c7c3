import { expect, it } from "vitest";
import {
  assignIds,
  type IdHistory,
  type IdRequest,
} from "../../src/catalogue/import/assign-ids.js";
import { getPosition } from "./record-fixtures.js";

function createRequest(sourceIds: string[], northMetres = 0, name = "八幡神社"): IdRequest {
  return { sourceIds, name, ...getPosition(northMetres) };
}

/** Runs consecutive imports, and returns the ids and redirects of the last. */
function runImports(...imports: IdRequest[][]) {
  let history: IdHistory = { shrines: [], redirects: [], shrineIdsBySourceId: new Map() };
  for (const requests of imports) {
    const { shrineIds, shrineIdsBySourceId, redirects } = assignIds(requests, history);
    history = {
      shrines: requests.map((request) => ({ ...request, id: shrineIds.get(request) })),
      redirects,
      shrineIdsBySourceId: new Map([...history.shrineIdsBySourceId, ...shrineIdsBySourceId]),
    };
  }
  return { ids: history.shrines.map((shrine) => shrine.id), redirects: history.redirects };
}

const node = createRequest(["osm-n1"]);
const item = createRequest(["wd-Q1"], 1000);
const merged = createRequest(["wd-Q1", "osm-n1"]);

it("derives a first id from the most reliable record", () => {
  expect(runImports([merged]).ids).toEqual(["wd-Q1"]);
});

it.each([
  ["renamed", createRequest(["osm-n1"], 0, "青空神社")],
  ["moved", createRequest(["osm-n1"], 400)],
  ["redrawn as a way", createRequest(["osm-w9"], 80)],
  ["redrawn and renamed in place", createRequest(["osm-w9"], 10, "青空神社")],
  ["given a Wikidata item", merged],
])("keeps the id of a shrine that is %s", (_change, request) => {
  expect(runImports([node], [request], [request])).toEqual({ ids: ["osm-n1"], redirects: [] });
});

it("does not give a removed shrine's id to a different neighbour", () => {
  expect(runImports([node], [createRequest(["osm-n2"], 80, "稲荷神社")]).ids).toEqual(["osm-n2"]);
});

it("returns its id to a shrine that was absent for a version", () => {
  const way = createRequest(["osm-w9"]);
  expect(runImports([node], [way], [], [way]).ids).toEqual(["osm-n1"]);
});

it("keeps redirecting the id that a merge retired", () => {
  expect(runImports([node, item], [merged], [merged])).toEqual({
    ids: ["wd-Q1"],
    redirects: [{ fromId: "osm-n1", toId: "wd-Q1" }],
  });
});

it("redirects every earlier id straight to a shrine that becomes featured", () => {
  expect(runImports([node, item], [merged], [{ ...merged, featuredId: "aozora" }])).toEqual({
    ids: ["aozora"],
    redirects: [
      { fromId: "osm-n1", toId: "aozora" },
      { fromId: "wd-Q1", toId: "aozora" },
    ],
  });
});

it("restores both ids when a merge is undone", () => {
  expect(runImports([node, item], [merged], [node, item])).toEqual({
    ids: ["osm-n1", "wd-Q1"],
    redirects: [],
  });
});
