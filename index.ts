import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/components/root/app-root";
import { createNativeServices } from "@/platform/native/services";

const services = createNativeServices({
  // Only a development build can lack these; a release build fails without them.
  apiUrl: process.env.EXPO_PUBLIC_API_URL || "http://localhost:3000",
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

registerRootComponent(() => createElement(AppRoot, { services }));
