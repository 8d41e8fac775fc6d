import type { Revision } from "@filbert/engine/artwork/revision";
import { t } from "i18next";

/** Returns a default name that no layer of `revision` has. */
export function getNextLayerName(revision: Revision): string {
  const names = new Set(revision.layers.map(({ name }) => name));
  let number = revision.layers.length + 1;
  while (names.has(t("layers.defaultName", { number }))) number++;
  return t("layers.defaultName", { number });
}
