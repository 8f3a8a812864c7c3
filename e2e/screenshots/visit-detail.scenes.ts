import { randomUUID } from "node:crypto";

import type { SeedVisit } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";

import { defineScene } from "../support/scene";
import { signIn } from "../support/sign-in";
import { SHRINE_ID, SHRINE_NAME } from "../support/visit-steps";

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
  const shrine = { id: "removed", name: "古宮神社", prefectureCode: 26, lat: 35, lng: 135.7 };
  await app.open({ route: VISIT_ROUTE, seed: { visits: [{ shrine }] } });
  await app.getText("shrine.unlisted").waitFor();
});

defineScene("visit-backup-failed", async (app) => {
  await app.page.route("**/api/visits/*", (route) => route.fulfill({ status: 400 }));
  await app.open({ route: "/settings", seed: { visits: [{ shrine: SHRINE_NAME }] } });
  await signIn(app, `visitor-${randomUUID()}@example.com`);
  await app.getText("backup.failure.refused").waitFor();
  await app.open({ route: VISIT_ROUTE });
  await app.getText("visit.backupFailed.title").waitFor();
});

defineScene("album-empty", async (app) => {
  await app.open({ route: ALBUM_ROUTE });
  await app.getText("photo.album.empty.title").waitFor();
});

defineScene("album-viewer", async (app, capture) => {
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
  await app.getButton("common.share").waitFor();
});
