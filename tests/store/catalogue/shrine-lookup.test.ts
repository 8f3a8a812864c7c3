import {
  findNearestPrefectureCode,
  findNearestShrines,
  getShrineDetail,
  getShrineSummaries,
} from "@/store/catalogue/shrine-lookup";
import type { Store } from "@/store/store";
import { deleteVisit } from "@/store/visits";
import {
  addCustomShrine,
  createCatalogueStore,
  visitShrine,
} from "@/tests/support/catalogue-store";
import { SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

const OJIN = {
  nameJa: "応神天皇",
  nameEn: "Ojin",
  descriptionEn: "An emperor.",
  descriptionJa: "天皇。",
};
const TRADITION = {
  nameJa: "八幡信仰",
  nameEn: "Hachiman",
  descriptionEn: "War.",
  descriptionJa: "武運。",
};

let store: Store;

beforeEach(async () => {
  store = await createCatalogueStore(
    [
      {
        id: "kyoto",
        deities: ["応神天皇", "比売神"],
        rank: "郷社",
        traditionId: "hachiman",
        phone: "075-000",
      },
      { id: "tokyo", prefectureCode: 13, lat: 35.68, lng: 139.7 },
    ],
    {
      deities: [OJIN],
      ranks: [{ nameJa: "郷社", nameEn: "District shrine" }],
      traditions: [{ id: "hachiman", ...TRADITION }],
      redirects: [{ fromId: "merged", toId: "kyoto" }],
    },
  );
});

describe("getShrineDetail", () => {
  it("joins the glossaries", async () => {
    expect(await getShrineDetail(store.database.reader, "kyoto")).toMatchObject({
      origin: "catalogue",
      nameReading: "はちまんじんじゃ",
      phone: "075-000",
      deities: [OJIN, { nameJa: "比売神", nameEn: "" }],
      rank: { nameJa: "郷社", nameEn: "District shrine" },
      tradition: TRADITION,
    });
  });

  it("follows a redirect", async () => {
    expect(await getShrineDetail(store.database.reader, "merged")).toMatchObject({ id: "kyoto" });
  });

  it("falls back to the snapshot of a visit", async () => {
    await visitShrine(store, "removed");
    expect(await getShrineDetail(store.database.reader, "removed")).toMatchObject({
      ...SHRINE_SNAPSHOT,
      origin: "unlisted",
      isVisited: true,
      isSaved: false,
    });
  });

  it("returns null once an unlisted shrine's last visit is deleted", async () => {
    await deleteVisit(store, await visitShrine(store, "removed"));
    expect(await getShrineDetail(store.database.reader, "removed")).toBeNull();
  });
});

describe("getShrineSummaries", () => {
  it("keys each kind of shrine by the requested id", async () => {
    const customId = await addCustomShrine(store);
    await visitShrine(store, customId);
    await visitShrine(store, "removed");
    const ids = ["merged", "tokyo", customId, "removed", "unknown"];
    const summaries = await getShrineSummaries(store.database.reader, ids);
    expect(ids.map((id) => summaries.get(id))).toMatchObject([
      { id: "kyoto", origin: "catalogue" },
      { id: "tokyo", origin: "catalogue" },
      { id: customId, origin: "custom", isVisited: true },
      { id: "removed", origin: "unlisted" },
      undefined,
    ]);
  });
});

describe("nearest shrines", () => {
  it("are limited and include custom ones", async () => {
    const customId = await addCustomShrine(store, { lat: 35.6, lng: 139.6 });
    const shrines = await findNearestShrines(store.database.reader, { lat: 35.7, lng: 139.7 }, 2);
    expect(shrines.map((shrine) => shrine.id)).toEqual(["tokyo", customId]);
  });

  it("give the prefecture of a position", async () => {
    expect(await findNearestPrefectureCode(store.database.reader, { lat: 35.7, lng: 139.8 })).toBe(
      13,
    );
  });

  it("give no prefecture far out at sea", async () => {
    expect(
      await findNearestPrefectureCode(store.database.reader, { lat: 30, lng: 150 }),
    ).toBeNull();
  });
});
