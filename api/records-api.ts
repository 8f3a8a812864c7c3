import type { AxiosRequestConfig } from "axios";
import { pick } from "es-toolkit";
import type { z } from "zod";

import {
  changePageSchema,
  customShrineSchema,
  formatInstant,
  savedShrineSchema,
  visitSchema,
} from "@/api/record-schemas";
import { type ApiClient, requestJson } from "@/api/request";
import type { components } from "@/api/schema";
import type {
  LocalCustomShrine,
  LocalVisit,
  RemoteCustomShrine,
  RemoteVisit,
  SavedShrineRecord,
} from "@/model/sync-records";

type Schemas = components["schemas"];

export type ChangePage = z.output<typeof changePageSchema>;

export function getChangePage(client: ApiClient, cursor: string | null): Promise<ChangePage> {
  const params = { since: cursor };
  return requestJson(client, { method: "GET", url: "/visits", params }, changePageSchema);
}

/** Returns the PUT of `fields`, or the DELETE if `record` is a tombstone. */
function createPushRequest<Body extends { updatedAt: string }>(
  collectionPath: string,
  record: { id: string; updatedAt: number; deleted: boolean },
  fields: Omit<Body, "updatedAt">,
): AxiosRequestConfig {
  const url = `${collectionPath}/${encodeURIComponent(record.id)}`;
  const updatedAt = formatInstant(record.updatedAt);
  return record.deleted
    ? { method: "DELETE", url, params: { updatedAt } }
    : { method: "PUT", url, data: { ...fields, updatedAt } };
}

/** Like the two functions below, it returns the record that won on the server. */
export function pushVisit(client: ApiClient, visit: LocalVisit): Promise<RemoteVisit> {
  const request = createPushRequest<Schemas["VisitInput"]>("/visits", visit, {
    ...pick(visit, ["shrineId", "shrineSnapshot", "visitDate", "rating", "notes", "tags"]),
    createdAt: formatInstant(visit.createdAt),
  });
  return requestJson(client, request, visitSchema);
}

export function pushSavedShrine(
  client: ApiClient,
  record: SavedShrineRecord,
): Promise<SavedShrineRecord> {
  const request = createPushRequest("/saved-shrines", record, {});
  return requestJson(client, request, savedShrineSchema);
}

export function pushCustomShrine(
  client: ApiClient,
  shrine: LocalCustomShrine,
): Promise<RemoteCustomShrine> {
  const fields = pick(shrine, ["name", "prefectureCode", "lat", "lng"]);
  const request = createPushRequest<Schemas["CustomShrineInput"]>(
    "/custom-shrines",
    shrine,
    fields,
  );
  return requestJson(client, request, customShrineSchema);
}
