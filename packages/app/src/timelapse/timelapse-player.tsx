import { STROKES_PER_FRAME } from "@filbert/engine/timelapse/recorder";
import type { Timelapse } from "@filbert/engine/timelapse/timelapse";
import { getHistoryFrameCount, getPictureIndex } from "@filbert/engine/timelapse/timeline";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { IconButton } from "../components/ui/icon-button";
import { SegmentedControl } from "../components/ui/segmented-control";
import { SliderTrack } from "../components/ui/slider";
import { Text } from "../components/ui/text";
import { PreviewLayout } from "../components/ui/preview-layout";
import { TimelapsePicture } from "./timelapse-picture";
import { type Playback, usePlayback } from "./use-playback";

const SPEEDS = [1, 2, 4, 8];

interface TimelapsePlayerProps {
  readonly timelapse: Timelapse;
  readonly strokeCount: number;
  readonly actions: ReactNode;
}

export function TimelapsePlayer({ timelapse, strokeCount, actions }: TimelapsePlayerProps) {
  const { t } = useTranslation();
  const [speed, setSpeed] = useState(1);
  const [hasPicture, setHasPicture] = useState(false);
  // The position stays at the start until there is a picture to show.
  const playback = usePlayback(
    getHistoryFrameCount(timelapse.pictureCount),
    hasPicture ? speed : 0,
  );
  const { isPlaying, togglePlayback } = playback;

  return (
    <PreviewLayout
      pictureSize={timelapse.size}
      pictureLabel={t("timelapse.replay")}
      renderPicture={(scale) => (
        <CurrentPicture
          timelapse={timelapse}
          playback={playback}
          scale={scale}
          onLoad={() => setHasPicture(true)}
        />
      )}
      caption={t("timelapse.strokeCount", { count: strokeCount })}
      actions={actions}
    >
      <View style={styles.transport}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? "timelapse.pause" : "timelapse.play")}
          onPress={togglePlayback}
        />
        <PositionSlider timelapse={timelapse} playback={playback} />
      </View>
      <SegmentedControl
        label={t("timelapse.speed")}
        options={SPEEDS.map((value) => ({
          value,
          label: t("timelapse.speedValue", { speed: value }),
        }))}
        value={speed}
        onChange={setSpeed}
      />
      {strokeCount < STROKES_PER_FRAME && (
        <Text variant="caption" tone="muted" isCentered>
          {t("timelapse.firstFrameHint", { strokeCount: STROKES_PER_FRAME })}
        </Text>
      )}
    </PreviewLayout>
  );
}

interface PlaybackProps {
  readonly timelapse: Timelapse;
  readonly playback: Playback;
}

interface CurrentPictureProps extends PlaybackProps {
  readonly scale: number;
  readonly onLoad: () => void;
}

function CurrentPicture({ timelapse, playback, ...props }: CurrentPictureProps) {
  const pictureIndex = useStore(playback.store, ({ position }) =>
    getPictureIndex(timelapse.pictureCount, Math.floor(position)),
  );
  return <TimelapsePicture timelapse={timelapse} pictureIndex={pictureIndex} {...props} />;
}

function PositionSlider({ timelapse: { pictureCount }, playback }: PlaybackProps) {
  const { t } = useTranslation();
  const frameIndex = useStore(playback.store, ({ position }) => Math.floor(position));

  function formatPosition(position: number): string {
    const number = getPictureIndex(pictureCount, position) + 1;
    return t("timelapse.frameNumber", { number, total: pictureCount });
  }

  return (
    <SliderTrack
      label={t("timelapse.position")}
      value={frameIndex}
      minimum={0}
      maximum={getHistoryFrameCount(pictureCount) - 1}
      step={1}
      formatValue={formatPosition}
      onChange={playback.seekToFrame}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  transport: { alignItems: "center", flexDirection: "row", gap: theme.space.sm },
}));
