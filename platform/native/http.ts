import { type AxiosInstance, create } from "axios";

const DEFAULT_TIMEOUT_MS = 30_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  // Only XMLHttpRequest uploads a `{ uri }` form part; Expo's fetch throws on one.
  return create({ baseURL: apiUrl, adapter: "xhr", timeout: DEFAULT_TIMEOUT_MS });
}
