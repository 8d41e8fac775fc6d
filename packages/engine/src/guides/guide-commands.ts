import type { Revision } from "../artwork/revision";
import { createGuide, type Guide, guideSchema } from "./guide";

export function getVisibleGuide({ guide }: Revision): Guide | null {
  return guide?.isVisible ? guide : null;
}

/** Creates the guide if there is none. Returns `revision` itself if `changes` change nothing. */
export function updateGuide(revision: Revision, changes: Partial<Guide>): Revision {
  const guide = guideSchema.parse({ ...(revision.guide ?? createGuide(revision)), ...changes });
  if (JSON.stringify(guide) === JSON.stringify(revision.guide)) return revision;
  // Storage identifies a revision by its `layers` array, so a step that is saved needs a new one.
  return { ...revision, guide, layers: [...revision.layers] };
}
