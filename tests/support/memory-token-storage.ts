import type { TokenStorage } from "@/platform/device-services";

export function createMemoryTokenStorage(token: string | null = null): TokenStorage {
  return {
    getToken: async () => token,
    setToken: async (newToken) => void (token = newToken),
    deleteToken: async () => void (token = null),
  };
}
