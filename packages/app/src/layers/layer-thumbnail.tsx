import type { Layer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { fitSize } from "@filbert/engine/geometry/rect";
import type { Bitmap } from "@filbert/engine/tiles/tile";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CheckerboardFill } from "../components/ui/checkerboard-fill";

const FRAME_SIDE_PT = 46;

export const LAYER_THUMBNAIL_QUERY_KEY = ["layer-thumbnail"];

// React Query hashes keys as JSON, and a bitmap's identity is what tells its versions apart.
const bitmapKeys = new WeakMap<Bitmap, string>();

function getBitmapKey(editor: ArtworkEditor, bitmap: Bitmap): string {
  const key = bitmapKeys.get(bitmap) ?? editor.host.createId();
  bitmapKeys.set(bitmap, key);
  return key;
}

interface LayerThumbnailProps {
  readonly editor: ArtworkEditor;
  readonly layer: Layer;
}

export function LayerThumbnail({ editor, layer }: LayerThumbnailProps) {
  const { revision } = editor.store.getState();
  const { data: uri } = useQuery({
    queryKey: [...LAYER_THUMBNAIL_QUERY_KEY, getBitmapKey(editor, layer.bitmap)],
    queryFn: ({ signal }) => editor.layerThumbnails.renderThumbnail(revision, layer, { signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return (
    <View style={styles.frame}>
      <View style={[styles.picture, fitSize(revision, FRAME_SIDE_PT)]}>
        {/* A checkerboard without its picture would look like an empty layer. */}
        {uri !== undefined && <CheckerboardFill />}
        <Image source={uri} cachePolicy="none" contentFit="fill" style={{ flex: 1 }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignItems: "center",
    height: FRAME_SIDE_PT,
    justifyContent: "center",
    pointerEvents: "none",
    width: FRAME_SIDE_PT,
  },
  picture: {
    borderColor: theme.colors.secondaryFill,
    borderRadius: theme.radius.card / 2,
    borderWidth: 1,
    overflow: "hidden",
  },
}));
