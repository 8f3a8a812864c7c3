import { randomUUID } from "node:crypto";
import { createEmail, createForm, createJpeg, createVisitInput } from "./fixtures.js";

export function createClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...extraHeaders,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && headers.get("content-type")?.includes("json");
    return { status, headers, bytes, body: hasJson ? JSON.parse(bytes.toString()) : undefined };
  }

  const putVisit = (id: string, overrides = {}) =>
    send("PUT", `/visits/${id}`, createVisitInput(overrides));

  const deleteVisit = (id: string, updatedAt: string) =>
    send("DELETE", `/visits/${id}?updatedAt=${updatedAt}`);

  const pull = (cursor?: string) =>
    send("GET", cursor ? `/visits?since=${encodeURIComponent(cursor)}` : "/visits");

  const uploadPhoto = (parts: Record<string, unknown>) =>
    send("POST", "/photos", createForm(parts));

  async function createVisit(overrides = {}) {
    return requireStatus(await putVisit(randomUUID(), overrides), 200).body.id;
  }

  /** Uploads a new photo, to a new visit unless `parts` names one, and returns the parts sent. */
  async function createPhoto(parts = {}) {
    const visitId = parts.visitId ?? (await createVisit());
    const photo = { id: randomUUID(), visitId, file: await createJpeg(), ...parts };
    requireStatus(await uploadPhoto(photo), 200);
    return photo;
  }

  async function pullAll(since?: string) {
    const changes = { visits: [], savedShrines: [], customShrines: [], cursor: since };
    for (let hasMore = true; hasMore;) {
      const { body: page } = requireStatus(await pull(changes.cursor), 200);
      for (const key of ["visits", "savedShrines", "customShrines"])
        changes[key].push(...page[key]);
      changes.cursor = page.cursor;
      hasMore = page.hasMore;
    }
    return changes;
  }

  return {
    url,
    token,
    send,
    putVisit,
    deleteVisit,
    pull,
    pullAll,
    uploadPhoto,
    createVisit,
    createPhoto,
  };
}

function requireStatus(response, status: number) {
  if (response.status === status) return response;
  throw new Error(`Expected status ${status}, got ${response.status}: ${response.bytes}`);
}

export async function signIn(url: string, inbox, email = createEmail()) {
  const { send } = createClient(url);
  requireStatus(await send("POST", "/auth/code", { email }), 204);
  const verification = await send("POST", "/auth/verify", { email, code: inbox.getCode(email) });
  const { token, subject } = requireStatus(verification, 200).body;
  return { ...createClient(url, token), email, subject };
}
