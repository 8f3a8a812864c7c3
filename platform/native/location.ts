import * as Location from "expo-location";

import type { Coordinates } from "@/model/geo";
import type { LocationService } from "@/platform/device-services";

function convertToCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position && convertToCoordinates(position);
  },
  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise ask to enable Google's location service on every call.
      mayShowUserSettingsDialog: false,
    });
    return convertToCoordinates(position);
  },
};
