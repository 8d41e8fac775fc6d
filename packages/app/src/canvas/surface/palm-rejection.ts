import type { InputCommand } from "@filbert/engine/input/input-event";
import { t } from "i18next";

import { dismissToast, showToast, useToastStore } from "../../components/ui/toast";
import { allowFingerPainting, recordStylusSeen } from "../../settings/settings-store";
import { closeSheet, useCanvasStore } from "../canvas-store";

/** Turns palm rejection on at a stylus's first stroke, and records while a stylus is down. */
export function trackStylus(command: InputCommand): void {
  if (command.type === "beginStroke" && command.sample.kind === "stylus") {
    useCanvasStore.setState({ isStylusDown: true });
    recordStylusSeen();
    dismissFingerNotice();
  } else if (command.type === "endStroke" || command.type === "cancelStroke") {
    useCanvasStore.setState({ isStylusDown: false });
  }
}

export function handleRejectedFinger(): void {
  // A finger beside an open sheet was meant to close it, not to paint.
  if (useCanvasStore.getState().openSheet !== null) return closeSheet();
  showToast({
    message: t("canvas.notices.fingerRejected"),
    action: {
      label: t("canvas.notices.drawWithFinger"),
      onPress: allowFingerPainting,
    },
  });
}

/** A palm also raises the notice, which then covers a part of the canvas that the stylus needs. */
function dismissFingerNotice(): void {
  if (useToastStore.getState().toast?.action?.onPress === allowFingerPainting) dismissToast();
}
