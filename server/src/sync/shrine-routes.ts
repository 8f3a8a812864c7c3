import { z } from "zod";
import { customShrines, savedShrines } from "../database/sync-tables.js";
import { defineAccountRoute, type Route } from "../http/route.js";
import { formatCustomShrine, formatSavedShrine } from "./format-record.js";
import {
  customShrineIdSchema,
  customShrineInputSchema,
  customShrineRecordSchema,
  savedShrineRecordSchema,
  shrineIdSchema,
  stampSchema,
} from "./record-schemas.js";
import { createRecordWriter } from "./write-record.js";

const writeSavedShrine = createRecordWriter(savedShrines);
const writeCustomShrine = createRecordWriter(customShrines);
const savedShrineParamsSchema = z.object({ shrineId: shrineIdSchema });
const customShrineParamsSchema = z.object({ id: customShrineIdSchema });

const putSavedShrineRoute = defineAccountRoute(
  {
    method: "put",
    path: "/saved-shrines/{shrineId}",
    operationId: "putSavedShrine",
    summary: "Add a shrine to the wish list and get the winning record",
    params: savedShrineParamsSchema,
    body: stampSchema,
    reply: savedShrineRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params, body: { updatedAt }, response, context, account }) => {
    const write = { id: params.shrineId, content: {}, updatedAt };
    response.json(formatSavedShrine(await writeSavedShrine(context, account, write)));
  },
);

const deleteSavedShrineRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/saved-shrines/{shrineId}",
    operationId: "deleteSavedShrine",
    summary: "Remove a shrine from the wish list and get the winning record",
    params: savedShrineParamsSchema,
    query: stampSchema,
    reply: savedShrineRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params, query: { updatedAt }, response, context, account }) => {
    const write = { id: params.shrineId, content: null, updatedAt };
    response.json(formatSavedShrine(await writeSavedShrine(context, account, write)));
  },
);

const putCustomShrineRoute = defineAccountRoute(
  {
    method: "put",
    path: "/custom-shrines/{id}",
    operationId: "putCustomShrine",
    summary: "Create or edit a shrine that the user added and get the winning record",
    params: customShrineParamsSchema,
    body: customShrineInputSchema,
    reply: customShrineRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params, body: { updatedAt, ...content }, response, context, account }) => {
    const write = { id: params.id, content, updatedAt };
    response.json(formatCustomShrine(await writeCustomShrine(context, account, write)));
  },
);

const deleteCustomShrineRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/custom-shrines/{id}",
    operationId: "deleteCustomShrine",
    summary: "Delete a shrine that the user added and get the winning record",
    params: customShrineParamsSchema,
    query: stampSchema,
    reply: customShrineRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params, query: { updatedAt }, response, context, account }) => {
    const write = { id: params.id, content: null, updatedAt };
    response.json(formatCustomShrine(await writeCustomShrine(context, account, write)));
  },
);

export const shrineRoutes: Route[] = [
  putSavedShrineRoute,
  deleteSavedShrineRoute,
  putCustomShrineRoute,
  deleteCustomShrineRoute,
];
