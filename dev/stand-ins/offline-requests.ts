import { AxiosError, type AxiosInstance } from "axios";

import type { SimulatedDevice } from "./simulated-device";

/** Makes each request of `http` fail as a network error while `device` is offline. */
export function failRequestsWhileOffline(http: AxiosInstance, device: SimulatedDevice): void {
  http.interceptors.request.use((config) => {
    if (device.switches.getState().isOffline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
}
