import type { CSSProperties } from "react";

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

/** Shows the app in an iframe, so that its window has a phone's dimensions. */
export function DesktopFrame() {
  return (
    <div style={pageStyle}>
      <iframe title="Filbert" src={location.href} style={phoneStyle} />
    </div>
  );
}
