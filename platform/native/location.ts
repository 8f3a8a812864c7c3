import * as Location from "expo-location";

import type { Coordinates } from "@/model/geo";
import type { LocationService } from "@/platform/device-services";
import { createPermission } from "@/platform/native/permission";

const permission = createPermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

function convertToCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermission: permission.getStatus,
  requestPermission: permission.requestAccess,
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
