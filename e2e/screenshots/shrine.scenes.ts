import { DEMO_SEED } from "@/dev/demo/demo-seed";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

import { defineScene } from "../support/scene";
import { serveCatalogue } from "../support/serve-catalogue";

const seed = { visits: DEMO_SEED.visits!.filter(({ shrine }) => shrine === "伏見稲荷大社") };

defineScene("guide-phrase", async (app, capture) => {
  await app.open({ route: "/shrine/fushimi-inari-taisha", seed });
  await app.getButton("detail.record").waitFor();
  await capture("shrine");
  await app.getText("detail.earlierVisits").click();
  await capture("shrine-earlier-visits", app.getText("detail.about"));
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
  await app.setSwitches({ canOpenApps: false });
  await app.getButton("detail.directions").click();
  await capture("shrine-link-fallback", app.getDialogButton("link.copyLink"));
  await app.getDialogButton("common.close").click();
  await app.getButton("detail.call").click();
  await app.getDialogButton("link.copyNumber").waitFor();
});

defineScene("shrine-action-failed", async (app, capture) => {
  const shrines = SMALL_CATALOGUE.shrines.map((shrine) => ({
    ...shrine,
    rank: "官幣大社",
    foundingYear: 711,
  }));
  await serveCatalogue(app.page, { ...SMALL_CATALOGUE, shrines });
  await app.open({ route: "/shrine/fushimi" });
  await app.getButton("detail.save").click();
  await app.getButton("detail.unsave").waitFor();
  await capture("shrine-all-actions");
  await capture("shrine-all-facts", app.getText("detail.rank"));
  await app.setSwitches({ databaseFault: "error" });
  await app.getButton("detail.unsave").click();
  await app.getText("error.action.title").waitFor();
});

defineScene("driver-card-popular-name", async (app) => {
  await app.open({ route: "/shrine/shimogamo-jinja/driver-card" });
  await app.getText("driverCard.request").waitFor();
});

defineScene("shrine-sparse", async (app) => {
  await serveCatalogue(app.page, SMALL_CATALOGUE);
  await app.open({ route: "/shrine/kameoka" });
  await app.getButton("detail.record").waitFor();
});

defineScene("driver-card-no-address", async (app, capture) => {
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
  await capture("shrine-unlisted");
  await app.getText("driverCard.title").click();
  await app.getText("driverCard.request").waitFor();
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
  await capture("custom-shrine-menu");
  await app.getMenuItem("common.edit").click();
  await app.getField("customShrine.name").fill("山の神");
  await capture("custom-shrine-editing");
  await app.getButton("common.close").click();
  await app.getDialogButton("discard.action").click();
  await app.getButton("common.more").click();
  await app.getMenuItem("common.delete").click();
});

defineScene("custom-shrine-pin-error", async (app) => {
  const switches = { locationPermission: "denied", isOffline: true } as const;
  await app.open({ route: "/custom-shrine-editor?name=森の祠", switches });
  await app.getButton("common.save").click();
  await app.getText("customShrine.error.zoomTooLow").waitFor();
});

defineScene("not-found", async (app) => {
  await app.open({ route: "/shrine/no-such-id" });
  await app.getText("error.notFound.title").waitFor();
});
