export const guidesMessages = {
  kind: "Guide type",
  kinds: {
    grid: "Grid",
    isometric: "Isometric",
    onePoint: "1-point",
    twoPoint: "2-point",
  },
  spacing: "Spacing",
  snap: "Snap",
  snapStrokes: "Snap strokes to the guide",
  reset: "Reset",
  turnOff: "Turn off",
  status: {
    edit: "Edit guides",
    snapOn: "Snap on",
    snapOff: "Snap off",
    turnOnSnap: "Turn on snapping",
    turnOffSnap: "Turn off snapping",
  },
} as const;
