import "./wide-layout.css";

import { useEffect, useRef, useState, type ReactElement } from "react";

import type { PreviewApi } from "@/dev/browser/preview-api";

import { ControlPanel } from "./control-panel";

/** The phone posts this message to its parent window once `window.preview` exists. */
export const PHONE_READY_MESSAGE = "phone-ready";

const initialUrl = location.href;

/** The phone beside the panel. The app runs in a frame, so that its window has the size of a phone. */
export function WideLayout(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewApi | null>(null);

  useEffect(() => {
    function connectPhone({ data }: MessageEvent): void {
      const phone = frameRef.current?.contentWindow;
      if (data !== PHONE_READY_MESSAGE || !phone) return;
      setPreview(phone.preview);
      // The address bar follows the app, so that a reload stays on the same screen.
      phone.navigation?.addEventListener("currententrychange", () =>
        history.replaceState(null, "", phone.location.href),
      );
    }
    window.addEventListener("message", connectPhone);
    return () => window.removeEventListener("message", connectPhone);
  }, []);

  return (
    <main className="wide-layout">
      <iframe ref={frameRef} title="Yashiro" src={initialUrl} />
      <aside>{preview && <ControlPanel preview={preview} />}</aside>
    </main>
  );
}
