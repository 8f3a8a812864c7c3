import { DEMO_SEED } from "@/dev/demo/demo-seed";
import type { Seed } from "@/dev/demo/seed";

import type { AppDriver } from "../support/app-driver";
import { defineScene } from "../support/scene";
import { LAYOUTS } from "../support/screenshot-options";
import { LONG_NAMED_SHRINE } from "../support/visit-steps";

const CUSTOM_SHRINE = { id: "custom-1", name: "裏山の祠", prefectureCode: 26, lat: 35, lng: 135.7 };

const TWO_YEAR_SEED: Seed = { visits: DEMO_SEED.visits!.slice(0, 11) };

const SPARSE_SEED: Seed = {
  customShrines: [CUSTOM_SHRINE],
  visits: [
    {
      shrine: LONG_NAMED_SHRINE,
      tags: ["goshuin", "omikuji", "festival", "new_year"],
      pictures: ["night"],
    },
    { shrine: CUSTOM_SHRINE, rating: 2 },
  ],
};

function selectView(app: AppDriver, view: "goshuin" | "journeys"): Promise<void> {
  return app.page.getByRole("radio", { name: app.t(`visits.view.${view}`) }).click();
}

defineScene("visits-empty", async (app) => {
  await app.open({ route: "/visits" });
  await app.getText("visits.empty.title").waitFor();
});

defineScene("visits-goshuin-covers", async (app) => {
  const visits = ["八坂神社", "貴船神社", "伏見稲荷大社"].map((shrine) => ({
    shrine,
    pictures: ["goshuin" as const],
  }));
  await app.open({ route: "/visits", seed: { visits } });
  await app.page.getByText("貴船神社").waitFor();
});

defineScene("journey-offline", async (app, capture) => {
  await app.open({ route: "/visits", seed: SPARSE_SEED, switches: { isOffline: true } });
  await app.getText("shrine.unlisted").waitFor();
  await capture("visits-unlisted");
  await selectView(app, "goshuin");
  await app.getText("goshuin.empty.title").waitFor();
  await capture("goshuin-empty");
  await selectView(app, "journeys");
  await app.page.getByRole("button", { name: app.t("journey.dayTrip") }).click();
  await app.getText("map.offline.title").waitFor();
});

defineScene("goshuin-grid", async (app, capture) => {
  const { page } = app;
  await app.open({ route: "/visits", seed: TWO_YEAR_SEED });
  await page.getByText("貴船神社").waitFor();
  await capture("visits");

  await app.getButton("visits.search.open").click();
  await app.getField("visits.search.label").fill("lantern");
  await page.getByText("八坂神社").waitFor({ state: "hidden" });
  await capture("visits-search");
  await app.getButton("visits.filter.tag", { value: app.t("visits.filter.allTags") }).click();
  await capture("visits-tag-menu");
  await app.getMenuItem("tag.festival").click();
  await app.getText("visits.noMatches.title").waitFor();
  await capture("visits-no-matches");
  await app.getButton("visits.search.close").click();

  await selectView(app, "goshuin");
  await app.getButton("goshuin.next").click();
  await capture("goshuin-book");
  await app.getButton("goshuin.layout.grid").click();
});

defineScene("year", async (app, capture) => {
  const { page } = app;
  await app.open({ route: "/visits", seed: TWO_YEAR_SEED });
  await selectView(app, "journeys");
  const journeyCard = page.getByRole("button", { name: /Osaka, Nara|大阪府・奈良県/ });
  await page.getByRole("button", { name: /^2027/ }).waitFor();
  await capture("journeys");
  await journeyCard.click();
  await app.getText("journey.photos").waitFor();
  await capture("journey");
  // The camera fits the route once, so it has to fit the smallest layout.
  await page.setViewportSize(LAYOUTS.small.viewport);
  await app.getButton("journey.openMap").click();
  await capture("journey-map");
  await app.getButton("common.back").click();
  await app.getButton("common.back").click();
  await page.getByRole("button", { name: /^2026/ }).click();
  await app.getText("year.firstVisits").waitFor();
});
