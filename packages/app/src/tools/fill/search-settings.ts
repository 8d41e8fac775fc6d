import type { Layer } from "@filbert/engine/artwork/revision";
import type { RegionSearchSettings } from "@filbert/engine/fill/region-search";
import type { SampleMode } from "@filbert/engine/fill/sampling";
import { createStore, type StoreApi } from "zustand";

import { useToolPreferences } from "../tool-preferences";

export interface SearchSettings extends RegionSearchSettings {
  readonly sampleMode: SampleMode;
}

/** Any threshold would join a flat to a neighbor that was given a similar color. */
const flatsSettingsStore = createStore<SearchSettings>(() => ({
  sampleMode: "activeLayer",
  threshold: 0,
  gapSize: 0,
  expansion: useToolPreferences.getInitialState().expansion,
}));

/** Flats have their own settings, so that recoloring them leaves the artist's preferences alone. */
export function getSearchSettingsStore({ isFlats }: Layer): StoreApi<SearchSettings> {
  return isFlats ? flatsSettingsStore : useToolPreferences;
}
