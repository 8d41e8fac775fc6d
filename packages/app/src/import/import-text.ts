import {
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_IMAGE_SIDE,
} from "@filbert/engine/import/read-image-file";
import type { ImageImportError } from "@filbert/engine/import/image-import-error";
import { t } from "i18next";

/** Android's photo picker names a photo by its media id, and iOS names some by a UUID. */
const GENERATED_NAME_PATTERN = /^(\d{9,}|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i;

/** Returns the name of the artwork or layer that is made from `fileName`. */
export function getImportName(fileName: string): string {
  const name = fileName.replace(/\.[a-z]{3,4}$/i, "").trim();
  return name === "" || GENERATED_NAME_PATTERN.test(name) ? t("import.defaultName") : name;
}

export function describeRefusal({ reason }: ImageImportError) {
  return {
    title: t(`import.refusals.${reason}.title`),
    message: t(`import.refusals.${reason}.message`, {
      maxMegabytes: MAX_IMAGE_BYTE_COUNT / 1e6,
      maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
      maxSide: MAX_IMAGE_SIDE.toLocaleString(),
    }),
  };
}
