import { DEMO_SEED } from "@/dev/demo/demo-seed";

import { defineScene } from "../support/scene";

const seed = {
  visits: [...DEMO_SEED.visits!, { shrine: "熊野速玉大社" }].map(({ shrine }) => ({ shrine })),
};

defineScene("progress-empty", async (app) => {
  await app.open({ route: "/progress" });
  await app.getText("progress.regions").waitFor();
});

defineScene("progress-uncounted", async (app) => {
  const shrine = { id: "removed", name: "氷室神社", prefectureCode: 29, lat: 34.68, lng: 135.84 };
  await app.open({ route: "/progress", seed: { visits: [{ shrine }] } });
  return app.getText("progress.uncounted", { count: 1 });
});

defineScene("collection-pin-card", async (app, capture) => {
  const { page } = app;
  await app.open({ route: "/progress", seed });
  await capture("progress");
  await capture("progress-regions", page.getByRole("button", { name: /Kyushu|九州/ }));
  const completeCollection = page.getByRole("button", { name: /Kumano Sanzan|熊野三山/ });
  await capture("progress-collections", completeCollection);
  await page.getByRole("button", { name: /Kinki|近畿/ }).click();
  await capture("region");
  await app.getButton("common.back").click();
  await completeCollection.click();
  await capture("collection-complete");
  await app.getButton("common.back").click();
  await page
    .getByRole("button", { name: /Twenty-Two|二十二社/ })
    .last()
    .click();
  await capture("collection");
  await page.getByRole("radio", { name: app.t("collection.view.map") }).click();
  await capture("collection-map");
  await app.getPin(app.language === "ja" ? "住吉大社" : "Sumiyoshi Taisha", "visited").click();
});
