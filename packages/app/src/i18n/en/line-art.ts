export const lineArtMessages = {
  extract: {
    title: "Extract line art",
    hint: "Lower to clean the paper, raise to keep faint lines",
    strength: "Strength",
    noPaper: "There is no paper on this layer. Choose one with a photo or scan of a sketch.",
  },
  flats: {
    title: "Auto-flat",
    layerName: "Flats",
    searching: "Finding enclosed areas…",
    areaCount: "{{count}} areas",
    noAreas: "No enclosed areas. Try closing wider gaps.",
    recolor: "Recolor",
    emptyLayer: "This layer is empty. Choose the layer with your line art.",
    paintedLayer:
      "This layer has areas of color. Choose your line layer, or use Extract line art first.",
    paperRemoved: "Removed the paper from “{{name}}” so that the flats show through.",
  },
} as const;
