import type { Artwork } from "@filbert/engine/artwork/artwork";
import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import { Image } from "expo-image";
import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ImageOff from "lucide-react-native/icons/image-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CheckerboardFill } from "../components/ui/checkerboard-fill";
import { Icon } from "../components/ui/icon";
import { IconButton } from "../components/ui/icon-button";
import { Text } from "../components/ui/text";
import { launchTheme } from "../styles/launch-theme";
import { formatEditDate, getEntryTitle } from "./gallery-text";
import { useIsArtworkBusy } from "./use-artwork-actions";

interface ArtworkCardProps {
  readonly entry: GalleryEntry;
  /** The time that "Today" refers to. */
  readonly listedAtMs: number;
  readonly onOpenMenu: (entry: GalleryEntry) => void;
}

export function ArtworkCard({ entry, listedAtMs, onOpenMenu }: ArtworkCardProps) {
  const { t } = useTranslation();
  const isBusy = useIsArtworkBusy(entry.id);
  const title = getEntryTitle(entry);
  const summary =
    entry.status === "ready"
      ? formatEditDate(new Date(entry.artwork.updatedAt), new Date(listedAtMs))
      : t(`gallery.${entry.status}.summary`);

  function openEntry() {
    if (entry.status === "ready") router.navigate(`/artwork/${entry.id}`);
    else onOpenMenu(entry);
  }

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={t("gallery.openLabel", { title })}
        accessibilityHint={summary}
        disabled={isBusy}
        onPress={openEntry}
        onLongPress={() => onOpenMenu(entry)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={styles.frame}>
          {entry.status === "ready" ? (
            <Thumbnail artwork={entry.artwork} uri={entry.thumbnailUri} />
          ) : (
            <Icon icon={ImageOff} tone="muted" size={28} />
          )}
        </View>
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {summary}
          </Text>
        </View>
      </Pressable>
      <View style={styles.menuButton}>
        {isBusy ? (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={launchTheme.colors.mutedText}
          />
        ) : (
          <IconButton
            icon={EllipsisVertical}
            label={t("gallery.actionsLabel", { title })}
            onPress={() => onOpenMenu(entry)}
          />
        )}
      </View>
    </View>
  );
}

function Thumbnail({ artwork, uri }: { readonly artwork: Artwork; readonly uri: string }) {
  const percentPerPixel = 100 / Math.max(artwork.width, artwork.height);
  return (
    <View
      style={[
        styles.thumbnail,
        {
          width: `${artwork.width * percentPerPixel}%`,
          height: `${artwork.height * percentPerPixel}%`,
        },
      ]}
    >
      {artwork.background === "transparent" && <CheckerboardFill />}
      {/* A disk cache would keep a copy of the picture after the artwork is deleted. */}
      <Image source={uri} cachePolicy="memory" style={{ flex: 1 }} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginBottom: theme.space.md },
  target: { paddingHorizontal: theme.space.md / 2 },
  pressed: { opacity: theme.opacity.pressed },
  frame: {
    alignItems: "center",
    aspectRatio: 1,
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.card,
    justifyContent: "center",
    padding: theme.space.sm,
  },
  thumbnail: { backgroundColor: theme.colors.paper, boxShadow: theme.shadow.paper },
  caption: {
    justifyContent: "center",
    marginTop: theme.space.xs,
    minHeight: theme.size.control,
    paddingLeft: 2,
    paddingRight: theme.space.xl,
  },
  menuButton: {
    bottom: 0,
    height: theme.size.control,
    justifyContent: "center",
    position: "absolute",
    right: 0,
    width: theme.size.control,
  },
}));
