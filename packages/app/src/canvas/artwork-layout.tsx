import { ArtworkVersionError } from "@filbert/engine/storage/storage-errors";
import { Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen } from "../components/ui/screen";
import { ErrorState, LoadingState } from "../components/ui/status-view";
import { launchTheme } from "../styles/launch-theme";
import { ArtworkEditorContext } from "./artwork-editor-context";
import { useOpenArtwork } from "./use-open-artwork";

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: launchTheme.colors.canvasSurround },
};

/** Opens the route's artwork and provides its editor to the canvas and the screens above it. */
export function ArtworkLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <ArtworkStack
      key={`${id}/${retryCount}`}
      artworkId={id}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

interface ArtworkStackProps {
  readonly artworkId: string;
  readonly onRetry: () => void;
}

function ArtworkStack({ artworkId, onRetry }: ArtworkStackProps) {
  const { t } = useTranslation();
  const result = useOpenArtwork(artworkId);

  if (result.status === "pending") {
    return (
      <View style={styles.loading}>
        <LoadingState message={t("canvas.open.loading")} />
      </View>
    );
  }
  if (result.status === "failed") {
    const isNewerVersion = result.error instanceof ArtworkVersionError;
    return (
      <Screen title={t("canvas.surface")} isScrollable={false}>
        <ErrorState
          title={t("canvas.open.failedTitle")}
          message={t(isNewerVersion ? "canvas.open.newerVersion" : "canvas.open.damaged")}
          onRetry={isNewerVersion ? undefined : onRetry}
        />
      </Screen>
    );
  }
  return (
    <ArtworkEditorContext value={result.editor}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ArtworkEditorContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  loading: { backgroundColor: theme.colors.canvasSurround, flex: 1 },
}));
