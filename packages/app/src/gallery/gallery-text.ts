import { MAX_TITLE_LENGTH } from "@filbert/engine/artwork/artwork";
import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { ArtworkDamagedError } from "@filbert/engine/storage/storage-errors";
import { t } from "i18next";

/** Leaves room for a space and a five-digit number. */
const MAX_BASE_TITLE_LENGTH = MAX_TITLE_LENGTH - 6;

export function getEntryTitle(entry: GalleryEntry): string {
  return entry.status === "ready" ? entry.artwork.title : t(`gallery.${entry.status}.title`);
}

export function quoteNames(names: readonly string[]): string {
  return names.map((name) => t("gallery.quotedName", { name })).join(", ");
}

/** Returns `baseTitle`, shortened to fit and numbered if one of `usedTitles` equals it. */
export function createUniqueTitle(baseTitle: string, usedTitles: readonly string[]): string {
  // The slice can end in the first half of a surrogate pair.
  const shortTitle = baseTitle
    .slice(0, MAX_BASE_TITLE_LENGTH)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
  let title = shortTitle;
  for (let number = 2; usedTitles.includes(title); number++) title = `${shortTitle} ${number}`;
  return title;
}

export function formatEditDate(editDate: Date, now: Date): string {
  if (editDate.toDateString() === now.toDateString()) {
    const time = editDate.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
    return t("gallery.editedToday", { time });
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (editDate.toDateString() === yesterday.toDateString()) return t("gallery.editedYesterday");
  return editDate.toLocaleDateString(undefined, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
}

export function getFailureMessage(
  error: Error,
  action: "create" | "rename" | "duplicate" | "delete",
): string {
  if (error instanceof StorageFullError) return t("gallery.failed.storageFull");
  if (error instanceof ArtworkDamagedError) return t("gallery.failed.damaged");
  return t(`gallery.failed.${action}`);
}
