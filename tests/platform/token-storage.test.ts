import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "@/platform/native/token-storage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => tokenStorage.setToken("token-1"));

test("returns the stored token", async () => {
  expect(await tokenStorage.getToken()).toBe("token-1");
});

test("returns null after the token is deleted", async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test("keeps the token on this device, under a key that SecureStore accepts", () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "token-1",
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});
