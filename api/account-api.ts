import { z } from "zod";

import { type ApiClient, requestJson, requestNoContent } from "@/api/request";
import type { components } from "@/api/schema";
import type { Language } from "@/model/language";

type Schemas = components["schemas"];

const sessionSchema = z.object({ token: z.string().min(1), subject: z.string().min(1) });

export function postCodeRequest(
  client: ApiClient,
  email: string,
  language: Language,
): Promise<void> {
  const data: Schemas["CodeRequest"] = { email, language };
  return requestNoContent(client, { method: "POST", url: "/auth/code", data });
}

export function postCodeVerification(
  client: ApiClient,
  email: string,
  code: string,
): Promise<Schemas["Session"]> {
  const data: Schemas["CodeVerification"] = { email, code };
  return requestJson(client, { method: "POST", url: "/auth/verify", data }, sessionSchema);
}

export function deleteSession(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: "DELETE", url: "/auth/session" });
}

export function deleteRemoteAccount(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: "DELETE", url: "/account" });
}
