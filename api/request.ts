import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { debounce } from "es-toolkit";
import type { z } from "zod";

import { ApiError } from "@/api/api-error";

export type ApiClient = { http: AxiosInstance; token?: string; signal?: AbortSignal };

/** Progress is reported as the socket's buffer fills, and a slow link takes minutes to drain it. */
const TRANSFER_IDLE_TIMEOUT_MS = 180_000;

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

/**
 * Uploads or downloads a file. Only a transfer that makes no progress times out, because on a slow
 * link a limit on the total duration would fail every attempt.
 */
export async function requestTransfer<Reply>(
  client: ApiClient,
  request: AxiosRequestConfig,
  parseReply: (data: unknown) => Reply,
): Promise<Reply> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (client.signal?.aborted) abortTransfer();
  client.signal?.addEventListener("abort", abortTransfer);
  const restartIdleTimer = debounce(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS, {
    signal: controller.signal,
  });
  restartIdleTimer();

  const progressEvent = request.data ? "onUploadProgress" : "onDownloadProgress";
  try {
    return await sendRequest(
      { ...client, signal: controller.signal },
      { ...request, timeout: 0, [progressEvent]: () => restartIdleTimer() },
      parseReply,
    );
  } finally {
    client.signal?.removeEventListener("abort", abortTransfer);
    // This stops the timer, which a late progress event could otherwise restart.
    controller.abort();
  }
}
