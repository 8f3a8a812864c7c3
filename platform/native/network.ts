import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkService } from "@/platform/device-services";

export function createNetwork(apiUrl: string): NetworkService {
  // On iOS NetInfo polls this URL for a 204, and its default is a Google server.
  configure({ reachabilityUrl: `${apiUrl}/health/live` });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
