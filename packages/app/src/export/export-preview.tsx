import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { renderArtworkImage } from "@filbert/engine/export/export-image";
import { encodeDataUri } from "@filbert/engine/graphics/png";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { CheckerboardFill } from "../components/ui/checkerboard-fill";
import { PendingState } from "../components/ui/status-view";
import { Text } from "../components/ui/text";

const PREVIEW_SIDE_PX = 1024;

async function renderPreviewUri(
  editor: ArtworkEditor,
  options: { isTransparent: boolean; signal: AbortSignal },
): Promise<string> {
  const image = await renderArtworkImage(editor, { ...options, maxSide: PREVIEW_SIDE_PX });
  return encodeDataUri(editor.host.graphics, image);
}

export function ExportPreview({ isTransparent }: { readonly isTransparent: boolean }) {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const { id, updatedAt } = useStore(editor.store, (state) => state.artwork);
  const { data: uri, status } = useQuery({
    queryKey: ["export-preview", id, updatedAt, isTransparent],
    queryFn: ({ signal }) => renderPreviewUri(editor, { isTransparent, signal }),
    staleTime: "static",
    gcTime: 0,
  });
  if (status === "pending") return <PendingState />;
  if (status === "error") {
    return (
      <View style={styles.error}>
        <Text variant="caption" tone="error" isCentered>
          {t("export.previewFailed")}
        </Text>
      </View>
    );
  }
  return (
    <>
      {isTransparent && <CheckerboardFill />}
      <Image source={uri} cachePolicy="none" contentFit="fill" style={{ flex: 1 }} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  error: { backgroundColor: theme.colors.card, flex: 1, justifyContent: "center" },
}));
