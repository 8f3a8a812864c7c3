import type { AxiosInstance, AxiosRequestConfig } from "axios";
import type { z } from "zod";

import { ApiError } from "@/api/api-error";

export type ApiClient = { http: AxiosInstance; token?: string; signal?: AbortSignal };

async function sendRequest<Reply>(
  { http, token, signal }: ApiClient,
  request: AxiosRequestConfig,
  parseReply: (data: unknown) => Reply,
): Promise<Reply> {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  try {
    const response = await http.request({ ...request, headers, signal });
    return parseReply(response.data);
  } catch (error) {
    throw new ApiError(request, error);
  }
}

/** Returns the reply as `schema` parses it. Like the other two, it throws only `ApiError`. */
export function requestJson<Reply>(
  client: ApiClient,
  request: AxiosRequestConfig,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  return sendRequest(client, request, (data) => schema.parse(data));
}

/** Accepts only 204, so that a gateway's own 200 page does not count as success. */
export function requestNoContent(client: ApiClient, request: AxiosRequestConfig): Promise<void> {
  const validateStatus = (status: number): boolean => status === 204;
  return sendRequest(client, { ...request, validateStatus }, () => undefined);
}

export function requestBytes(client: ApiClient, request: AxiosRequestConfig): Promise<Uint8Array> {
  return sendRequest(
    client,
    { ...request, responseType: "arraybuffer" },
    (data) => new Uint8Array(data as ArrayBuffer),
  );
}
