import { useEffect, useState, type ReactElement } from "react";

import { AppRoot } from "@/components/root/app-root";
import { PHONE_READY_MESSAGE } from "@/dev/panel/wide-layout";
import { createDialogs } from "@/dev/stand-ins/dialogs";
import type { PlatformServices } from "@/platform/services";

import { writePendingSeed } from "./pending-seed";
import { createPreviewApi } from "./preview-api";
import { createPreviewServices } from "./preview-services";
import { SystemBars } from "./system-bars";

const { dialogs, DialogHost } = createDialogs();

async function startPhone(): Promise<PlatformServices> {
  const services = await createPreviewServices(dialogs);
  await writePendingSeed(services);
  window.preview = createPreviewApi(services);
  window.parent.postMessage(PHONE_READY_MESSAGE);
  return services;
}

/** The real app with the browser's stand-ins, filling the window. */
export function Phone(): ReactElement | null {
  const [services, setServices] = useState<PlatformServices | null>(null);
  const [launchError, setLaunchError] = useState<Error | null>(null);
  useEffect(() => void startPhone().then(setServices, setLaunchError), []);
  if (launchError) return <p data-launch-error>{String(launchError)}</p>;
  if (!services) return null;
  return (
    <>
      <AppRoot services={services} />
      <DialogHost />
      <SystemBars />
    </>
  );
}
