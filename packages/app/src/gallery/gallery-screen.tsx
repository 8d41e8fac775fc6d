import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Brush from "lucide-react-native/icons/brush";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useBackupActions } from "../backup/use-backup-actions";
import { Button, ButtonRow } from "../components/ui/button";
import { IconButton } from "../components/ui/icon-button";
import { Screen } from "../components/ui/screen";
import { EmptyState, ErrorState, PendingState } from "../components/ui/status-view";
import { PsdChangesSheet } from "../import/psd/psd-changes-sheet";
import { SourceSheet } from "../import/source-sheet";
import { useArtworkImport } from "../import/use-artwork-import";
import { useServices } from "../services/services-context";
import { ArtworkGrid } from "./artwork-grid";
import { ArtworkMenu } from "./artwork-menu";
import { BackupSheet } from "./backup-sheet";
import { getGalleryQueryOptions } from "./gallery-query";
import { SortSheet } from "./sort-sheet";

export function GalleryScreen() {
  const { t } = useTranslation();
  // Enabling the query refetches it, so the list is current after each visit to another screen.
  const gallery = useQuery({ ...getGalleryQueryOptions(useServices()), enabled: useIsFocused() });
  const { startBackup, startRestore, progressDialog } = useBackupActions();
  const artworkImport = useArtworkImport();
  const [openSheet, setOpenSheet] = useState<"sort" | "backup" | "import" | "artwork" | null>(null);
  // Outlives the open state, so that the menu keeps its content while it slides out.
  const [menuEntry, setMenuEntry] = useState<GalleryEntry | null>(null);

  function openArtworkMenu(entry: GalleryEntry) {
    setMenuEntry(entry);
    setOpenSheet("artwork");
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  const isEmpty = gallery.isSuccess && gallery.data.length === 0;
  const hasArtworks = gallery.isSuccess && gallery.data.length > 0;
  const newButton = (
    <Button
      variant="primary"
      icon={Plus}
      label={t("gallery.create")}
      onPress={() => router.navigate("/new-canvas")}
    />
  );
  const importButton = (
    <Button icon={ImagePlus} label={t("import.action")} onPress={() => setOpenSheet("import")} />
  );
  const headerActions = (
    <>
      {hasArtworks && (
        <IconButton
          icon={ArrowUpDown}
          label={t("gallery.sort.title")}
          onPress={() => setOpenSheet("sort")}
        />
      )}
      {hasArtworks && (
        <IconButton
          icon={Archive}
          label={t("gallery.backup.title")}
          onPress={() => setOpenSheet("backup")}
        />
      )}
      <IconButton
        icon={Settings}
        label={t("settings.title")}
        onPress={() => router.navigate("/settings")}
      />
    </>
  );

  return (
    <>
      <Screen
        title={t("gallery.title")}
        navigation="none"
        headerActions={headerActions}
        isScrollable={false}
      >
        {gallery.isPending && <PendingState />}
        {gallery.isError && (
          <ErrorState
            title={t("gallery.loadFailedTitle")}
            message={t("gallery.loadFailedMessage")}
            onRetry={gallery.refetch}
          />
        )}
        {isEmpty && (
          <EmptyState
            icon={Brush}
            title={t("gallery.emptyTitle")}
            message={t("gallery.emptyMessage")}
          >
            <ButtonRow>
              {importButton}
              {newButton}
            </ButtonRow>
            <Button
              variant="ghost"
              icon={ArchiveRestore}
              label={t("gallery.backup.restore")}
              onPress={startRestore}
            />
          </EmptyState>
        )}
        {hasArtworks && (
          <View style={styles.gridFrame}>
            <ArtworkGrid
              entries={gallery.data}
              listedAtMs={gallery.dataUpdatedAt}
              onOpenMenu={openArtworkMenu}
            />
            <View style={styles.floatingRow}>
              <View style={styles.floatingButton}>{importButton}</View>
              <View style={styles.floatingButton}>{newButton}</View>
            </View>
          </View>
        )}
      </Screen>
      <SortSheet isOpen={openSheet === "sort"} onClose={closeSheet} />
      <BackupSheet
        isOpen={openSheet === "backup"}
        onBackup={startBackup}
        onRestore={startRestore}
        onClose={closeSheet}
      />
      <SourceSheet
        isOpen={openSheet === "import"}
        title={t("import.newArtwork")}
        isPsdAccepted
        onSelect={artworkImport.startImport}
        onClose={closeSheet}
      />
      {progressDialog}
      {artworkImport.progressDialog}
      <PsdChangesSheet />
      {menuEntry && (
        <ArtworkMenu
          key={menuEntry.id}
          entry={menuEntry}
          isOpen={openSheet === "artwork"}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  gridFrame: { flex: 1 },
  floatingButton: { borderRadius: theme.radius.pill, boxShadow: theme.shadow.floating },
  floatingRow: {
    bottom: theme.space.lg,
    flexDirection: "row",
    gap: theme.space.sm,
    position: "absolute",
    right: theme.space.lg,
  },
}));
