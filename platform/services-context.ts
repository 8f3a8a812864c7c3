import { createContext, use } from "react";

import type { PlatformServices } from "@/platform/services";

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider.");
  return services;
}
