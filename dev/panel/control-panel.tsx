import { isEqual } from "es-toolkit";
import { useSyncExternalStore, type ReactElement } from "react";

import type { PreviewApi } from "@/dev/browser/preview-api";
import { DEMO_SEED } from "@/dev/demo/demo-seed";
import { KYOTO_POSITION, type DeviceSwitches } from "@/dev/stand-ins/simulated-device";

const CHECKBOXES = [
  ["isOffline", "Offline"],
  ["isLocationEnabled", "Location services"],
  ["hasDialer", "Can make calls"],
  ["canOpenApps", "Can open other apps"],
  ["isMapServiceDown", "Map service down"],
  ["isDiskFull", "Disk full"],
] as const;

const PERMISSIONS = { Granted: "granted", Denied: "denied", "Not asked": "undetermined" };

const POSITIONS = {
  Kyoto: KYOTO_POSITION,
  Tokyo: { lat: 35.6812, lng: 139.7671 },
  Ise: { lat: 34.4911, lng: 136.7097 },
  Sapporo: { lat: 43.0621, lng: 141.3544 },
  Naha: { lat: 26.2124, lng: 127.6792 },
  London: { lat: 51.5072, lng: -0.1276 },
  "No fix": null,
};

const SELECTS: [keyof DeviceSwitches, string, Record<string, unknown>][] = [
  ["textScale", "Text size", { "100%": 1, "150%": 1.5, "200%": 2 }],
  ["databaseFault", "Database", { Working: "none", Stalled: "stall", Failing: "error" }],
  ["position", "Position", POSITIONS],
  ["locationPermission", "Location", PERMISSIONS],
  ["cameraPermission", "Camera", PERMISSIONS],
  ["galleryPermission", "Gallery", PERMISSIONS],
  ["permissionAnswer", "When asked", { Allow: "granted", Refuse: "denied" }],
];

export function ControlPanel({ preview }: { preview: PreviewApi }): ReactElement {
  const switches = useSyncExternalStore(preview.subscribe, preview.getSwitches);
  const handoffs = useSyncExternalStore(preview.subscribe, preview.getHandoffs);
  return (
    <>
      <h1>Yashiro preview</h1>
      {CHECKBOXES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={({ target }) => preview.setSwitches({ [name]: target.checked })}
          />
        </label>
      ))}
      {SELECTS.map(([name, label, options]) => (
        <label key={name}>
          {label}
          <select
            value={Object.keys(options).find((key) => isEqual(options[key], switches[name]))}
            onChange={({ target }) => preview.setSwitches({ [name]: options[target.value] })}
          >
            {Object.keys(options).map((key) => (
              <option key={key}>{key}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => preview.loadSeed(DEMO_SEED)}>Load demo data</button>
      <p>A right click on the map is a long press. Sign-in codes appear in the terminal.</p>
      {handoffs.openedUrls.length > 0 && <p>Opened: {handoffs.openedUrls.at(-1)}</p>}
      {handoffs.sharedTexts.length > 0 && <p>Shared: {handoffs.sharedTexts.at(-1)}</p>}
    </>
  );
}
