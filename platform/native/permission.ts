import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "@/platform/device-services";

type Permission = {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
};

/**
 * Android reports an expired "Only this time" grant as denied, although it would prompt again. So a
 * denial that allows another prompt counts only once the user has refused since the launch.
 */
export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  let wasRefused = false;
  return {
    async getStatus() {
      const { status, canAskAgain } = await getResponse();
      return status === "denied" && canAskAgain && !wasRefused ? "undetermined" : status;
    },
    async requestAccess() {
      const { status } = await requestResponse();
      wasRefused = status === "denied";
      return status;
    },
  };
}
