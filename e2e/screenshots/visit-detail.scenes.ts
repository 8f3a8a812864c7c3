import { randomUUID } from "node:crypto";

import type { SeedVisit } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";

import { defineScene } from "../support/scene";
import { restoreWithoutPhotos, signIn } from "../support/sign-in";
import { LONG_NAMED_SHRINE, SHRINE_ID, SHRINE_NAME } from "../support/visit-steps";

const VISIT_ROUTE = `/visit/${getSeedVisitId(0)}`;
const ALBUM_ROUTE = `/shrine/${SHRINE_ID}/album`;

const NOTES = {
  en: "Hundreds of lanterns were lit around the dance stage. We stayed until the last one went out.",
  ja: "舞殿の提灯がすべて灯っていた。最後の一つが消えるまで眺めていた。",
};

defineScene("visit-delete-dialog", async (app, capture) => {
  const visit: SeedVisit = {
    shrine: SHRINE_NAME,
    visitDate: "2026-09-23",
    rating: 5,
    tags: ["omikuji", "festival"],
    notes: NOTES[app.language],
    pictures: ["sunset", "goshuin", "night"],
  };
  await app.open({ route: VISIT_ROUTE, seed: { visits: [visit] } });
  await app.getButton("common.edit").waitFor();
  await capture("visit-detail");
  await app.getButton("visit.delete.action").click();
});

defineScene("visit-no-longer-listed", async (app) => {
  await app.open({ route: VISIT_ROUTE, seed: { visits: [{ shrine: LONG_NAMED_SHRINE }] } });
  await app.getText("shrine.unlisted").waitFor();
});

defineScene("visit-backup-failed", async (app, capture) => {
  await app.page.route("**/api/visits/*", (route) => route.fulfill({ status: 400 }));
  await app.open({ route: "/settings", seed: { visits: [{ shrine: SHRINE_NAME }] } });
  await signIn(app, `visitor-${randomUUID()}@example.com`);
  await app.getText("backup.failure.refused").waitFor();
  await app.openTab("visits");
  const failureIcon = app.page.getByRole("img", { name: app.t("visit.backupFailed.title") });
  await capture("visits-backup-failed", failureIcon);
  await failureIcon.click();
  await app.getText("visit.backupFailed.title").waitFor();
});

defineScene("visit-awaiting-download", async (app, capture) => {
  const visit: SeedVisit = { shrine: SHRINE_NAME, pictures: ["day", "goshuin"] };
  await app.open({ route: "/settings", seed: { visits: [visit] } });
  await restoreWithoutPhotos(app);
  await app.openTab("visits");
  await capture("visits-awaiting-download", app.page.getByRole("button", { name: SHRINE_NAME }));
  await app.page.getByRole("radio", { name: app.t("visits.view.goshuin") }).click();
  await capture("goshuin-awaiting-download");
  await app.page.getByRole("button", { name: /2026/ }).click();
  await app.getButton("common.edit").waitFor();
});

defineScene("album-empty", async (app) => {
  await app.open({ route: ALBUM_ROUTE });
  await app.getText("photo.album.empty.title").waitFor();
});

defineScene("album-share-failed", async (app, capture) => {
  const visits: SeedVisit[] = [
    {
      shrine: SHRINE_NAME,
      visitDate: "2026-04-04",
      pictures: ["spring", "goshuin", "day", "mist"],
    },
    { shrine: SHRINE_NAME, visitDate: "2026-01-01", pictures: ["snow", "night"] },
  ];
  await app.open({ route: ALBUM_ROUTE, seed: { visits } });
  const goshuinTile = app.page.getByRole("button", { name: app.t("tag.goshuin") });
  await goshuinTile.waitFor();
  await capture("album");
  await goshuinTile.click();
  await capture("album-viewer", app.getButton("common.share"));
  await app.setSwitches({ canOpenApps: false });
  await app.getButton("common.share").click();
  await app.getText("photo.viewer.shareFailed").waitFor();
});
