import { type CSSProperties, useEffect, useRef, useState } from "react";

import type { DevControls } from "../dev-controls";
import { DevPanel } from "../panel/dev-panel";

const pageStyle: CSSProperties = {
  display: "flex",
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
  gap: 32,
  background: "#d4d4d8",
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: "min(844px, 100vh - 48px)",
  border: "8px solid #18181b",
  borderRadius: 28,
};

interface AppLaunch {
  readonly controls: DevControls;
  readonly timeMs: number;
}

/** Shows the app in an iframe, so that its window has a phone's dimensions. */
export function DesktopFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState<AppLaunch | null>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const controls = frameRef.current?.contentWindow?.devControls;
      if (event.data === "devControlsReady" && controls)
        setLaunch({ controls, timeMs: event.timeStamp });
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

  return (
    <div style={pageStyle}>
      <iframe ref={frameRef} title="Filbert" src={location.href} style={phoneStyle} />
      {launch && <DevPanel key={launch.timeMs} controls={launch.controls} />}
    </div>
  );
}
