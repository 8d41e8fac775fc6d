import { assistMessages } from "./en/assist";
import { backupMessages } from "./en/backup";
import { brushesMessages } from "./en/brushes";
import { canvasMessages } from "./en/canvas";
import { colorMessages } from "./en/color";
import { commonMessages } from "./en/common";
import { exportMessages } from "./en/export";
import { galleryMessages } from "./en/gallery";
import { launchMessages } from "./en/launch";
import { layersMessages } from "./en/layers";
import { privacyMessages } from "./en/privacy";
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
  export: exportMessages,
  gallery: galleryMessages,
  launch: launchMessages,
  layers: layersMessages,
  privacy: privacyMessages,
  settings: settingsMessages,
  subscription: subscriptionMessages,
  timelapse: timelapseMessages,
  tools: toolsMessages,
} as const;
