/// <reference types="expo/types" />
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { PlatformServices } from "@/platform/services";
import { ServicesContext } from "@/platform/services-context";

const routeContext = require.context("../../app", true, /\.tsx$/);

/** The whole app. Each entry point passes in its own `services`. */
export function AppRoot({ services }: { services: PlatformServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
