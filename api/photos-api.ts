import { z } from "zod";

import { formatInstant, photoSchema } from "@/api/record-schemas";
import { type ApiClient, requestJson, requestNoContent, requestTransfer } from "@/api/request";
import type { components } from "@/api/schema";
import { hasJpegEndMarker } from "@/model/jpeg";
import type { LocalPhoto, RemotePhoto } from "@/model/sync-records";
import type { UploadPart } from "@/platform/file-services";

const uploadReplySchema = z.object({ remoteKey: z.string().min(1) });

function getPhotoPath(remoteKey: string): string {
  return `/photos/${encodeURIComponent(remoteKey)}`;
}

function formatArrangement(photo: LocalPhoto): components["schemas"]["PhotoArrangement"] {
  return {
    sortOrder: photo.sortIndex,
    isGoshuin: photo.isGoshuin,
    updatedAt: formatInstant(photo.updatedAt),
  };
}

/** Returns the photo's remote key. Repeating an upload is harmless. */
export async function uploadPhoto(
  client: ApiClient,
  photo: LocalPhoto,
  file: UploadPart,
): Promise<string> {
  const data = new FormData();
  data.append("id", photo.id);
  data.append("visitId", photo.visitId);
  data.append("file", file as Blob);
  const metadata = { ...formatArrangement(photo), takenAt: photo.takenAt };
  for (const [name, value] of Object.entries(metadata)) {
    if (value !== null) data.append(name, String(value));
  }
  const request = { method: "POST", url: "/photos", data };
  return requestTransfer(client, request, (reply) => uploadReplySchema.parse(reply).remoteKey);
}

export function patchPhoto(
  client: ApiClient,
  remoteKey: string,
  photo: LocalPhoto,
): Promise<RemotePhoto> {
  const request = { method: "PATCH", url: getPhotoPath(remoteKey), data: formatArrangement(photo) };
  return requestJson(client, request, photoSchema);
}

/** A photo's key is its id, so this also works when the reply to the upload was lost. */
export function deletePhoto(client: ApiClient, { id, visitId }: LocalPhoto): Promise<void> {
  return requestNoContent(client, { method: "DELETE", url: getPhotoPath(id), params: { visitId } });
}

function parseJpeg(data: unknown): Uint8Array {
  const bytes = new Uint8Array(data as ArrayBuffer);
  if (!hasJpegEndMarker(bytes)) throw new Error("The reply has no JPEG end marker.");
  return bytes;
}

export function downloadPhoto(client: ApiClient, remoteKey: string): Promise<Uint8Array> {
  const url = getPhotoPath(remoteKey);
  return requestTransfer(client, { method: "GET", url, responseType: "arraybuffer" }, parseJpeg);
}
