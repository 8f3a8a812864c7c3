import { z } from "zod";
import { uuidSchema } from "../http/field-schemas.js";
import { ProblemError } from "../http/problem.js";
import { defineAccountRoute, type Route } from "../http/route.js";
import { arrangePhoto, deletePhoto } from "./edit-photo.js";
import { createPhotoNotFoundError, findServedFileName } from "./photo-rows.js";
import {
  photoArrangementSchema,
  photoKeySchema,
  photoRecordSchema,
  photoUploadSchema,
} from "./photo-schemas.js";
import { uploadPhoto } from "./upload-photo.js";

const uploadPhotoRoute = defineAccountRoute(
  {
    method: "post",
    path: "/photos",
    operationId: "uploadPhoto",
    summary: "Upload a photo of a visit",
    description:
      "Fields can precede or follow the file. `remoteKey` equals `id`. Repeating an upload keeps " +
      "the stored bytes and applies a newer arrangement. A deleted photo gets 200 and stays deleted.",
    multipartBody: photoUploadSchema,
    reply: z.object({ remoteKey: z.string() }).meta({ id: "UploadedPhoto" }),
    problems: [
      "visit_not_found",
      "photo_limit_exceeded",
      "storage_limit_exceeded",
      "invalid_image",
      "service_unavailable",
    ],
  },
  async ({ request, response, context, account }) => {
    response.json({ remoteKey: await uploadPhoto(context, account.id, request) });
  },
);

const getPhotoRoute = defineAccountRoute(
  {
    method: "get",
    path: "/photos/{key}",
    operationId: "getPhoto",
    summary: "Download a photo",
    description: "A deleted photo, a photo of a deleted visit and another account's key get 404.",
    params: photoKeySchema,
    responses: {
      200: {
        description: "The uploaded bytes, unchanged.",
        content: { "image/jpeg": { schema: { type: "string", format: "binary" } } },
      },
    },
    problems: ["not_found", "service_unavailable"],
  },
  async ({ params, response, context, account }) => {
    const fileName = await findServedFileName(context.database, account.id, params.key);
    if (!fileName) throw createPhotoNotFoundError(params.key);
    // The app does not retry a 404, so an outage must not look like the loss of this file.
    await context.photoDirectory.assertAccountDirectory(account.id).catch((cause: unknown) => {
      throw new ProblemError("service_unavailable", "The photo could not be read.", { cause });
    });
    // PHOTO_DIRECTORY may be inside a directory such as .data, which Express hides by default.
    response.sendFile(context.photoDirectory.getPath({ accountId: account.id, fileName }), {
      dotfiles: "allow",
      acceptRanges: false,
      lastModified: false,
    });
  },
);

const arrangePhotoRoute = defineAccountRoute(
  {
    method: "patch",
    path: "/photos/{key}",
    operationId: "arrangePhoto",
    summary: "Change a photo's order and goshuin mark and get the winning record",
    params: photoKeySchema,
    body: photoArrangementSchema,
    reply: photoRecordSchema,
    problems: ["not_found"],
  },
  async ({ params, body, response, context, account }) => {
    response.json(await arrangePhoto(context, account.id, params.key, body));
  },
);

const deletePhotoRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/photos/{key}",
    operationId: "deletePhoto",
    summary: "Delete a photo permanently",
    description: "An unknown key gets a tombstone when `visitId` is given, and 404 otherwise.",
    params: photoKeySchema,
    query: z.object({ visitId: uuidSchema.optional() }),
    responses: { 204: { description: "The photo has a tombstone." } },
    problems: ["not_found", "storage_limit_exceeded"],
  },
  async ({ params, query, response, context, account }) => {
    await deletePhoto(context, account.id, params.key, query.visitId);
    response.sendStatus(204);
  },
);

export const photoRoutes: Route[] = [
  uploadPhotoRoute,
  getPhotoRoute,
  arrangePhotoRoute,
  deletePhotoRoute,
];
