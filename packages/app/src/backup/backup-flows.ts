import { BackupCorruptError, BackupVersionError } from "@filbert/engine/backup/backup-format";
import { restoreBackup, type RestoreResult } from "@filbert/engine/backup/restore-backup";
import { type BackupResult, writeBackup } from "@filbert/engine/backup/write-backup";
import { TaskCanceledError, type TaskOptions } from "@filbert/engine/tasks/task";
import { t } from "i18next";

import { confirmAction, showMessage } from "../components/ui/dialog-requests";
import { showToast } from "../components/ui/toast";
import { deliverFile } from "../export/deliver-file";
import type { RunWithProgress } from "../export/use-long-action";
import { quoteNames } from "../gallery/gallery-text";
import type { Services } from "../services/services";
import {
  backupPreferencesSchema,
  mergeBackupPreferences,
  readBackupPreferences,
} from "../settings/backup-preferences";

/** Mail apps and cloud drives label a zip file in any of these ways. */
const ZIP_MIME_TYPES = [
  "application/zip",
  "application/x-zip",
  "application/x-zip-compressed",
  "application/octet-stream",
];

/** Returns the local date as YYYY-MM-DD, so that backups sort by name. */
function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

function describeDamagedArtworks({
  damagedTitles,
  incompleteArtworks,
}: Omit<BackupResult, "outdatedTitles">): string[] {
  const knownTitles = damagedTitles.filter((title) => title !== null);
  const unreadableCount = damagedTitles.length - knownTitles.length;
  const sentences: string[] = incompleteArtworks.map(({ title, damagedLayerNames }) =>
    t("backup.incompleteArtwork", {
      title,
      count: damagedLayerNames.length,
      names: quoteNames(damagedLayerNames),
    }),
  );
  if (knownTitles.length > 0) {
    const titles = quoteNames(knownTitles);
    sentences.push(t("backup.damagedArtworks", { count: knownTitles.length, titles }));
  }
  if (unreadableCount > 0)
    sentences.push(t("backup.unreadableArtworks", { count: unreadableCount }));
  return sentences;
}

/** The share sheet does not report its outcome, so the result is shown before it opens. */
async function confirmBackup(result: BackupResult): Promise<void> {
  const paragraphs = [
    ...describeDamagedArtworks(result),
    ...result.outdatedTitles.map((title) => t("backup.outdatedArtwork", { title })),
    t("backup.readyMessage"),
  ];
  const isConfirmed = await confirmAction({
    title: t("backup.ready", { count: result.artworkCount }),
    message: paragraphs.join("\n\n"),
    confirmLabel: t("backup.saveFile"),
  });
  if (!isConfirmed) throw new TaskCanceledError();
}

export function runBackup(services: Services, runWithProgress: RunWithProgress): Promise<void> {
  return deliverFile(services, {
    destination: "share",
    title: t("backup.fileTitle", { date: formatLocalDate(new Date()) }),
    fileType: "zip",
    async writeContent(file) {
      const result = await runWithProgress(t("backup.backingUp"), (task) =>
        writeBackup(services, file, { ...task, preferences: readBackupPreferences() }),
      );
      await confirmBackup(result);
    },
  });
}

async function restoreFile(
  services: Services,
  uri: string,
  task: TaskOptions,
): Promise<RestoreResult> {
  const file = await services.documentPicker.openFile(uri);
  try {
    const options = { ...task, preferencesSchema: backupPreferencesSchema };
    const result = await restoreBackup(services, file, options);
    mergeBackupPreferences(result.preferences);
    return result;
  } finally {
    file.closeFile();
  }
}

function reportRestore(result: RestoreResult): void {
  const { artworkCount, damagedFrameCount, damagedReferenceCount } = result;
  const title = t("backup.restored", { count: artworkCount });
  const omissions = describeDamagedArtworks(result);
  if (damagedFrameCount > 0)
    omissions.push(t("backup.damagedFrames", { count: damagedFrameCount }));
  if (damagedReferenceCount > 0)
    omissions.push(t("backup.damagedReferences", { count: damagedReferenceCount }));
  if (omissions.length === 0) showToast({ message: title });
  else void showMessage({ title, message: omissions.join("\n\n") });
}

export async function runRestore(
  services: Services,
  runWithProgress: RunWithProgress,
): Promise<void> {
  const uri = await services.documentPicker.pickFile(ZIP_MIME_TYPES);
  if (uri === null) return;
  try {
    reportRestore(
      await runWithProgress(t("backup.restoring"), (task) => restoreFile(services, uri, task)),
    );
  } catch (error) {
    const isNewerVersion = error instanceof BackupVersionError;
    if (!isNewerVersion && !(error instanceof BackupCorruptError)) throw error;
    const cause = isNewerVersion ? "newerVersion" : "corrupt";
    void showMessage({ title: t(`backup.${cause}.title`), message: t(`backup.${cause}.message`) });
  }
}
