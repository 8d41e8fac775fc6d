import { assistMessages } from "./en/assist";
import { backupMessages } from "./en/backup";
import { brushesMessages } from "./en/brushes";
import { canvasMessages } from "./en/canvas";
import { colorMessages } from "./en/color";
import { commonMessages } from "./en/common";
import { cropMessages } from "./en/crop";
import { exportMessages } from "./en/export";
import { galleryMessages } from "./en/gallery";
import { guidesMessages } from "./en/guides";
import { importMessages } from "./en/import";
import { launchMessages } from "./en/launch";
import { layersMessages } from "./en/layers";
import { lineArtMessages } from "./en/line-art";
import { privacyMessages } from "./en/privacy";
import { psdImportMessages } from "./en/psd-import";
import { referenceMessages } from "./en/reference";
import { settingsMessages } from "./en/settings";
import { subscriptionMessages } from "./en/subscription";
import { timelapseMessages } from "./en/timelapse";
import { toolsMessages } from "./en/tools";

export const englishCatalog = {
  assist: assistMessages,
  backup: backupMessages,
  brushes: brushesMessages,
  canvas: canvasMessages,
  color: colorMessages,
  common: commonMessages,
  crop: cropMessages,
  export: exportMessages,
  gallery: galleryMessages,
  guides: guidesMessages,
  import: importMessages,
  launch: launchMessages,
  layers: layersMessages,
  lineArt: lineArtMessages,
  privacy: privacyMessages,
  psdImport: psdImportMessages,
  reference: referenceMessages,
  settings: settingsMessages,
  subscription: subscriptionMessages,
  timelapse: timelapseMessages,
  tools: toolsMessages,
} as const;
