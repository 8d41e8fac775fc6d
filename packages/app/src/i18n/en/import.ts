export const importMessages = {
  action: "Import",
  addImage: "Add image",
  newArtwork: "Import as a new artwork",
  newLayer: "Add an image as a layer",
  sources: {
    photos: "Photos",
    photosDescription: "A photo, a screenshot or a picture of a sketch.",
    files: "Files",
    imageFormats: "PNG, JPEG, HEIC, WebP and more.",
    imageOrPsd: "An image, or a PSD with its layers.",
  },
  defaultName: "Image",
  opening: "Opening the image",
  importing: "Importing",
  scaledDown: "Scaled down to {{width}} × {{height}} px",
  failed: "The file couldn't be imported",
  refusals: {
    empty: {
      title: "This file is empty",
      message: "If it is stored in the cloud, download it and try again.",
    },
    notImage: {
      title: "This file isn't a supported image",
      message: "Choose a PNG, JPEG, HEIC, WebP, GIF or BMP image.",
    },
    psd: {
      title: "A PSD opens as its own artwork",
      message: "Import it from the Gallery, or choose a PNG or JPEG copy of it here.",
    },
    truncated: {
      title: "This image is incomplete",
      message: "The file ends before the picture does. Download or export it again.",
    },
    damaged: {
      title: "This image is damaged",
      message: "Part of the picture can't be read. Download or export it again.",
    },
    fileTooLarge: {
      title: "This file is too large",
      message: "Filbert opens image files of up to {{maxMegabytes}} MB. Choose a smaller copy.",
    },
    imageTooLarge: {
      title: "This image is too large",
      message:
        "Filbert opens images of up to {{maxMegapixels}} megapixels and {{maxSide}} px a side. Choose a smaller copy.",
    },
    undecodable: {
      title: "This image can't be read",
      message: "It is damaged, or this device doesn't support its format. Try a PNG or JPEG copy.",
    },
  },
} as const;
