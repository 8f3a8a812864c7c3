import { DEMO_SEED } from "@/dev/demo/demo-seed";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

import type { AppDriver } from "../support/app-driver";
import { serveCatalogue } from "../support/serve-catalogue";
import { defineScene } from "../support/scene";

const seed = {
  visits: DEMO_SEED.visits!.filter(({ shrine }) => /伏見|八坂|平安/.test(String(shrine))),
  savedShrines: DEMO_SEED.savedShrines,
};

async function searchFor(app: AppDriver, text: string) {
  await app.getField("list.search.label").fill(text);
}

defineScene("map-pin-card", async (app, capture) => {
  await app.open({ seed });
  const pin = app.getPin(
    app.language === "ja" ? "伏見稲荷大社" : "Fushimi Inari Taisha",
    "visited",
  );
  await pin.waitFor();
  await capture("map");
  await pin.click();
});

defineScene("map-load-failed", async (app, capture) => {
  await serveCatalogue(app.page, SMALL_CATALOGUE);
  await app.page.route("**/api/catalogue", () => {});
  await app.open();
  await app.getText("catalogueProgress.downloading").waitFor();
  await capture("map-updating");
  await app.page
    .getByRole("button", { name: /^3 shrines/ })
    .first()
    .click();
  await capture("map-zoomed");
  await app.setSwitches({ isLocationEnabled: false });
  await app.getButton("map.nearMe").click();
  await app.getText("location.disabled.title").waitFor();
  await capture("map-location-disabled");
  await app.getButton("common.close").click();
  await app.setSwitches({ databaseFault: "error" });
  await app.page.getByRole("radio", { name: app.t("filter.unvisited") }).click();
  await app.getText("map.pinsFailed.title").waitFor();
});

defineScene("map-offline", async (app, capture) => {
  await app.open({ switches: { locationPermission: "denied" } });
  await capture("map-japan");
  await app.getButton("map.nearMe").click();
  await app.getText("location.denied.title").waitFor();
  await capture("map-location-denied");
  await app.setSwitches({ locationPermission: "granted", position: { lat: 51.5, lng: -0.12 } });
  await app.getText("map.abroad.title").waitFor();
  await capture("map-abroad");
  await app.getButton("common.close").click();
  await app.page.getByRole("radio", { name: app.t("filter.visited"), exact: true }).click();
  await app.getText("map.empty.title").waitFor();
  await capture("map-no-visits");
  await app.page.getByRole("radio", { name: app.t("filter.all") }).click();
  await app.setSwitches({ isOffline: true });
  await app.getText("map.offline.title").waitFor();
});

defineScene("map-service-down", async (app) => {
  await app.open({ switches: { isMapServiceDown: true } });
  await app.getText("map.failed.title").waitFor();
});

defineScene("list-empty", async (app, capture) => {
  await app.open({ route: "/list?prefectureCode=26", seed });
  await app.page.getByRole("button", { name: /八坂神社/ }).waitFor();
  await capture("list");
  await app.page.getByRole("button", { name: app.t("list.sort.distance") }).click();
  await capture("list-sort-menu");
  await app.getMenuItem("list.sort.name").click();
  await searchFor(app, "kamo");
  await capture("list-search");
  await searchFor(app, "shimogamo");
  await capture("list-suggestion");
  await searchFor(app, "森の祠");
  await app.getText("list.empty.title").waitFor();
});

defineScene("list-no-position", async (app, capture) => {
  await app.open({ route: "/list", switches: { locationPermission: "undetermined" } });
  await app.getText("location.undetermined.title").waitFor();
  await capture("list-location-offer");
  await app.getButton("common.close").click();
  await app.getText("list.wishList").click();
  await capture("list-wish-list-empty", app.getText("list.empty.wishListMessage"));
  await app.getButton("list.showAll").click();
  await app.page.getByRole("radio", { name: app.t("filter.visited"), exact: true }).click();
  await capture("list-filtered-out", app.getText("list.empty.filterMessage"));
  await app.open({ route: "/list", switches: { position: null } });
  await app.getText("location.unavailable.title").waitFor();
});

defineScene("shrine-picker-empty", async (app, capture) => {
  await app.open({ route: "/shrine-picker", seed });
  await app.getText("list.section.nearby").waitFor();
  await capture("shrine-picker");
  await app.setSwitches({ locationPermission: "undetermined" });
  await app.getText("location.undetermined.title").waitFor();
  await capture("shrine-picker-location-offer");
  await searchFor(app, "八幡");
  await capture("shrine-picker-search", app.getButton("customShrine.add"));
  await searchFor(app, "森の祠");
  await app.getText("list.empty.title").waitFor();
});
