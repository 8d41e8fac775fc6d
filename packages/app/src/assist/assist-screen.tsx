import { useState } from "react";
import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { useArtworkJob } from "./assist-store";
import { DownloadScreen } from "./download-screen";
import { ProgressScreen } from "./progress-screen";
import type { RequestDraft } from "./request-form";
import { RequestScreen } from "./request-screen";
import { ResultScreen } from "./result-screen";

const INITIAL_DRAFT: RequestDraft = { mode: "reference", prompt: "", preset: "watercolor" };

export function AssistScreen() {
  const artworkId = useStore(useArtworkEditor().store, (state) => state.artwork.id);
  const job = useArtworkJob(artworkId);
  // The draft outlives the form, so that it can be revised after a failure, Cancel or Discard.
  const [draft, setDraft] = useState<RequestDraft>({ ...INITIAL_DRAFT, ...job?.request });

  if (job === undefined || job.status === "failed") {
    return <RequestScreen draft={draft} failedJob={job} onDraftChange={setDraft} />;
  }
  if (job.status === "done") return <DownloadScreen job={job} />;
  if (job.status === "downloaded") return <ResultScreen job={job} />;
  return <ProgressScreen job={job} />;
}
