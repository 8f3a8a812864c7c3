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

defineScene("shrine-picker", async (app, capture) => {
  await app.open({ route: "/list", switches: { locationPermission: "undetermined" } });
  await app.getText("location.undetermined.title").waitFor();
  await capture("list-location-offer");
  await app.getButton("common.close").click();
  await app.getText("list.wishList").click();
  await capture("list-wish-list-empty", app.getText("list.empty.wishListMessage"));
  await app.open({ route: "/shrine-picker" });
  await app.getText("location.undetermined.title").waitFor();
});

defineScene("guide-phrase", async (app, capture) => {
  await app.open({ route: "/shrine/fushimi-inari-taisha", seed });
  await app.getButton("detail.record").waitFor();
  await capture("shrine");
  await capture("shrine-facts", app.getText("guide.title"));
  await app.getText("driverCard.title").click();
  await capture("driver-card");
  await app.getButton("common.close").click();
  await app.getText("guide.title").click();
  await capture("guide");
  return app.getText("guide.phrase.note");
});

defineScene("shrine-call-fallback", async (app, capture) => {
  await app.open({ route: "/shrine/meiji-jingu", switches: { hasDialer: false, isOffline: true } });
  await app.getButton("detail.record").waitFor();
  await capture("shrine-offline");
  await app.getButton("detail.call").click();
  await app.getDialogButton("link.copyNumber").waitFor();
});

defineScene("shrine-sparse", async (app) => {
  await serveCatalogue(app.page, SMALL_CATALOGUE);
  await app.open({ route: "/shrine/kameoka" });
  await app.getButton("detail.record").waitFor();
});

defineScene("shrine-unlisted", async (app) => {
  const shrine = {
    id: "removed",
    name: "飛鳥川上坐宇須多伎比賣命神社",
    nameEn: "Asuka Kawakami ni Imasu Usutakihime no Mikoto Jinja",
    prefectureCode: 29,
    lat: 34.4467,
    lng: 135.8283,
  };
  await app.open({ route: "/shrine/removed", seed: { visits: [{ shrine }] } });
  await app.getText("shrine.unlisted").waitFor();
});

defineScene("custom-shrine-delete", async (app, capture) => {
  await app.open({ route: "/custom-shrine-editor" });
  await app.getText("customShrine.nearby").waitFor();
  await capture("custom-shrine-editor");
  await app.getButton("common.save").click();
  await capture("custom-shrine-editor-error");
  await app.getField("customShrine.name").fill("森の祠");
  await app.getButton("common.save").click();
  await app.getButton("detail.record").waitFor();
  await capture("custom-shrine");
  await app.getButton("common.more").click();
  await app.getMenuItem("common.delete").click();
});

defineScene("not-found", async (app) => {
  await app.open({ route: "/shrine/no-such-id" });
  await app.getText("error.notFound.title").waitFor();
});
