export const cropMessages = {
  size: "{{width}} × {{height}} px",
  sizeTitle: "Canvas size",
  sizeMessage: "The canvas is cropped or extended. Your painting is not scaled.",
  setSize: "Set size",
  lockRatio: "Keep ratio",
  resetLabel: "Reset crop",
  locked: "Free canvases go up to {{maximum}} px a side.",
} as const;
