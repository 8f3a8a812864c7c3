import { type Request, Router } from "express";
import sharp from "sharp";

import { findVisit, type MemoryAccount, writePhoto } from "./memory-account";
import { ProblemError, type Schemas } from "./problem";
import type { GetAccount } from "./record-routes";

async function parseUpload(
  request: Request,
): Promise<{ record: Schemas["Photo"]; bytes: Uint8Array }> {
  const headers = { "Content-Type": request.get("Content-Type") ?? "" };
  // React Native's types replace this return type with its own FormData, which has no `get`.
  const form = (await new Response(request.body, { headers }).formData()) as unknown as FormData;
  const bytes = new Uint8Array(await (form.get("file") as Blob).arrayBuffer());
  const { width, height } = await sharp(bytes)
    .metadata()
    .catch(() => Promise.reject(new ProblemError(422, "invalid_image")));
  const id = String(form.get("id"));
  const record = {
    id,
    visitId: String(form.get("visitId")),
    deleted: false as const,
    remoteKey: id,
    width,
    height,
    takenAt: form.get("takenAt") as string | null,
    sortOrder: Number(form.get("sortOrder")),
    isGoshuin: form.get("isGoshuin") === "true",
    updatedAt: String(form.get("updatedAt") ?? new Date(0).toISOString()),
  };
  return { record, bytes };
}

/** Applies a newer arrangement to a live photo, and returns the winning record. */
function arrangePhoto(
  account: MemoryAccount,
  id: string,
  { sortOrder, isGoshuin, updatedAt }: Schemas["PhotoArrangement"],
): Schemas["PhotoRecord"] {
  const stored = account.photos.get(id);
  if (!stored) throw new ProblemError(404, "not_found");
  if (stored.record.deleted || stored.record.updatedAt >= updatedAt) return stored.record;
  const record = { ...stored.record, sortOrder, isGoshuin, updatedAt };
  writePhoto(account, { ...stored, record });
  return record;
}

export function createPhotoRoutes(getAccount: GetAccount): Router {
  const router = Router();

  router.post("/photos", async (request, response) => {
    const account = getAccount(request);
    const { record, bytes } = await parseUpload(request);
    if (account.photos.has(record.id)) arrangePhoto(account, record.id, record);
    else if (findVisit(account, record.visitId)) writePhoto(account, { record, bytes });
    else throw new ProblemError(409, "visit_not_found");
    response.json({ remoteKey: record.remoteKey });
  });

  router.get("/photos/:key", (request, response) => {
    const account = getAccount(request);
    const photo = account.photos.get(request.params.key);
    if (!photo?.bytes || findVisit(account, photo.record.visitId)?.deleted) {
      throw new ProblemError(404, "not_found");
    }
    response.type("image/jpeg").send(Buffer.from(photo.bytes));
  });

  router.patch("/photos/:key", (request, response) => {
    response.json(arrangePhoto(getAccount(request), request.params.key, request.body));
  });

  router.delete("/photos/:key", (request, response) => {
    const account = getAccount(request);
    const id = request.params.key;
    const visitId = account.photos.get(id)?.record.visitId ?? request.query.visitId;
    if (typeof visitId !== "string") throw new ProblemError(404, "not_found");
    writePhoto(account, { record: { id, visitId, deleted: true } });
    response.sendStatus(204);
  });

  return router;
}
