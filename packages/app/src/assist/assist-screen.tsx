import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { useArtworkJob } from "./assist-store";
import { DownloadScreen } from "./download-screen";
import { ProgressScreen } from "./progress-screen";
import { RequestScreen } from "./request-screen";
import { ResultScreen } from "./result-screen";

export function AssistScreen() {
  const artworkId = useStore(useArtworkEditor().store, (state) => state.artwork.id);
  const job = useArtworkJob(artworkId);
  if (job === undefined || job.status === "failed") return <RequestScreen failedJob={job} />;
  if (job.status === "done") return <DownloadScreen job={job} />;
  if (job.status === "downloaded") return <ResultScreen job={job} />;
  return <ProgressScreen job={job} />;
}
