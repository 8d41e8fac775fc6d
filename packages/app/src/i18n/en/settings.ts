export const settingsMessages = {
  title: "Settings",
  canvas: "Canvas",
  sliderEdge: {
    label: "Slider edge",
    description: "For size and opacity",
    left: "Left",
    right: "Right",
  },
  gestureHint: {
    label: "Show gesture hint",
    description: "Lists the gestures on the canvas until your next stroke.",
  },
  stylus: "Stylus",
  palmRejection: {
    label: "Palm rejection",
    waiting: "Starts once you use a stylus.",
    active: "Active. Fingers zoom, rotate and undo, but don't paint.",
    off: "Off. Using a stylus doesn't stop fingers from painting.",
  },
  stylusOnly: {
    label: "Stylus-only drawing",
    description: "Fingers never paint, even before you use a stylus.",
  },
  pressureSensitivity: {
    label: "Pressure sensitivity",
    description: "Raise it if you have a light hand.",
  },
  about: "About",
} as const;
