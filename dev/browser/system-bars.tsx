import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { useColors } from "@/hooks/use-theme";

import { device } from "./device";

/** Draws a status bar and a home indicator in the safe areas that phone.css simulates. */
export function SystemBars(): ReactElement {
  const colors = useColors();
  const isOffline = useStore(device.switches, (switches) => switches.isOffline);
  return (
    <div aria-hidden data-testid="system-bars" style={{ color: colors.text }}>
      <div className="status-bar">
        <span>9:41</span>
        <span>
          <Icon name={isOffline ? "airplane" : "wifi"} size={17} />
          <Icon name="battery" size={17} />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
