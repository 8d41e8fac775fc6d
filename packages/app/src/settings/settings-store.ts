import {
  DEFAULT_PRESSURE_SENSITIVITY,
  PRESSURE_SENSITIVITY_RANGE,
} from "@filbert/engine/brush/pressure-curve";
import { z } from "zod";

import type { Services } from "../services/services";
import { createPersistedStore } from "../state/persisted-store";

export const settingsSchema = z.object({
  sliderEdge: z.enum(["left", "right"]),
  stylusSeen: z.boolean(),
  /** Whether fingers stop painting once `stylusSeen` is true. */
  palmRejection: z.boolean(),
  /** Whether fingers never paint, also before a stylus is seen. */
  stylusOnly: z.boolean(),
  pressureSensitivity: z
    .number()
    .min(PRESSURE_SENSITIVITY_RANGE.minimum)
    .max(PRESSURE_SENSITIVITY_RANGE.maximum),
  /** Empty only until `loadSettings` resolves. */
  anonId: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  key: "settings",
  schema: settingsSchema,
  initialState: {
    sliderEdge: "left",
    stylusSeen: false,
    palmRejection: true,
    stylusOnly: false,
    pressureSensitivity: DEFAULT_PRESSURE_SENSITIVITY,
    anonId: "",
  },
});

/** Loads the stored settings, and creates `anonId` at the first launch. */
export async function loadSettings({
  keyValueStore,
  createId,
}: Pick<Services, "keyValueStore" | "createId">): Promise<void> {
  await useSettingsStore.loadState(keyValueStore);
  if (useSettingsStore.getState().anonId === "") updateSettings({ anonId: createId() });
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function recordStylusSeen(): void {
  if (!useSettingsStore.getState().stylusSeen) updateSettings({ stylusSeen: true });
}

export function isFingerRejected({ stylusOnly, stylusSeen, palmRejection }: Settings): boolean {
  return stylusOnly || (stylusSeen && palmRejection);
}

/** Turns off whatever rejects fingers now. Before a stylus is seen, palm rejection stays enabled. */
export function allowFingerPainting(): void {
  const { stylusSeen, palmRejection } = useSettingsStore.getState();
  updateSettings({ stylusOnly: false, palmRejection: palmRejection && !stylusSeen });
}
