import { createSimulatedDevice } from "@/dev/stand-ins/simulated-device";

import { SWITCHES_KEY } from "./storage-keys";
import { applyTextScale } from "./text-scale";

/** The preview's phone. Its switches survive a reload. */
export const device = createSimulatedDevice(JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? "{}"));

applyTextScale(device.switches.getState().textScale);

device.switches.subscribe((switches) => {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
  applyTextScale(switches.textScale);
});
