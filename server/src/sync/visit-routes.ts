import { z } from "zod";
import { visits } from "../database/sync-tables.js";
import { uuidSchema } from "../http/field-schemas.js";
import { defineAccountRoute, type Route } from "../http/route.js";
import { visitPhotosField } from "../photos/photo-record.js";
import { formatVisit } from "./format-record.js";
import { listChanges, PAGE_SIZE } from "./list-changes.js";
import {
  changePageSchema,
  stampSchema,
  visitInputSchema,
  visitRecordSchema,
} from "./record-schemas.js";
import { createRecordWriter } from "./write-record.js";

const writeVisit = createRecordWriter(visits, visitPhotosField);
const paramsSchema = z.object({ id: uuidSchema });

const putVisitRoute = defineAccountRoute(
  {
    method: "put",
    path: "/visits/{id}",
    operationId: "putVisit",
    summary: "Create, edit or revive a visit",
    description: "Returns the record with the later `updatedAt`. On a tie the stored one stays.",
    params: paramsSchema,
    body: visitInputSchema,
    reply: visitRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params: { id }, body: { updatedAt, ...content }, response, context, account }) => {
    response.json(formatVisit(await writeVisit(context, account, { id, content, updatedAt })));
  },
);

const deleteVisitRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/visits/{id}",
    operationId: "deleteVisit",
    summary: "Delete a visit",
    description: "Returns the winning record. An unknown id gets a tombstone too.",
    params: paramsSchema,
    query: stampSchema,
    reply: visitRecordSchema,
    problems: ["storage_limit_exceeded"],
  },
  async ({ params: { id }, query: { updatedAt }, response, context, account }) => {
    response.json(
      formatVisit(await writeVisit(context, account, { id, content: null, updatedAt })),
    );
  },
);

const listChangesRoute = defineAccountRoute(
  {
    method: "get",
    path: "/visits",
    operationId: "listChanges",
    summary: "Pull changed visits, saved shrines and custom shrines",
    description:
      `Returns up to ${PAGE_SIZE} records in commit order, tombstones included. A cursor that is ` +
      "malformed, has another epoch or is ahead of the server gets 409 `cursor_invalid`: the " +
      "server may have lost data, so pull again without `since` and upload what it lacks.",
    query: z.object({ since: z.string().optional().describe("The previous page's `cursor`.") }),
    reply: changePageSchema,
    problems: ["cursor_invalid"],
  },
  async ({ query, response, context, account }) => {
    response.json(await listChanges(context.database, account, query.since));
  },
);

export const visitRoutes: Route[] = [putVisitRoute, deleteVisitRoute, listChangesRoute];
