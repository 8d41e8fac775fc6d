import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useLongAction } from "../export/use-long-action";
import { GALLERY_QUERY_KEY } from "../gallery/gallery-query";
import { useServices } from "../services/services-context";
import { runBackup, runRestore } from "./backup-flows";

export function useBackupActions() {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { startAction, progressDialog } = useLongAction();

  function startBackup(): void {
    startAction({
      failureTitle: t("backup.backupFailed"),
      runAction: (runWithProgress) => runBackup(services, runWithProgress),
    });
  }

  function startRestore(): void {
    startAction({
      failureTitle: t("backup.restoreFailed"),
      async runAction(runWithProgress) {
        await runRestore(services, runWithProgress);
        await queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY });
      },
    });
  }

  return { startBackup, startRestore, progressDialog };
}
