import { startTimelapseRecording } from "@filbert/engine/timelapse/recorder";
import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PendingState } from "../components/ui/status-view";
import { launchTheme } from "../styles/launch-theme";
import { type OpenArtwork, OpenArtworkContext } from "./artwork-editor-context";
import { OpenFailureScreen } from "./open-failure-screen";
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
    <ArtworkLoader
      key={`${id}/${retryCount}`}
      artworkId={id}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

interface ArtworkLoaderProps {
  readonly artworkId: string;
  readonly onRetry: () => void;
}

function ArtworkLoader({ artworkId, onRetry }: ArtworkLoaderProps) {
  const { t } = useTranslation();
  const result = useOpenArtwork(artworkId);

  if (result.status === "pending") {
    return (
      <View style={styles.loading}>
        <PendingState message={t("canvas.open.loading")} />
      </View>
    );
  }
  if (result.status === "failed") {
    return <OpenFailureScreen artworkId={artworkId} error={result.error} onRetry={onRetry} />;
  }
  return <ArtworkStack artwork={result.artwork} />;
}

function ArtworkStack({ artwork }: { readonly artwork: OpenArtwork }) {
  const { editor } = artwork;
  useEffect(() => startTimelapseRecording(editor), [editor]);

  useEffect(() => {
    // Only iOS sends memory warnings.
    if (Platform.OS !== "ios") return undefined;
    const subscription = AppState.addEventListener("memoryWarning", () =>
      editor.tileCache.evictStoredTiles(),
    );
    return () => subscription.remove();
  }, [editor]);

  return (
    <OpenArtworkContext value={artwork}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </OpenArtworkContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  loading: { backgroundColor: theme.colors.canvasSurround, flex: 1 },
}));
