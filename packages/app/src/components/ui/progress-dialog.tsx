import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { ProgressBar, type ProgressStore, useHasProgress } from "./progress-bar";

interface ProgressDialogProps {
  readonly title: string;
  readonly message?: string;
  /** The dialog is open while the store holds a fraction. */
  readonly progressStore: ProgressStore;
  readonly onCancel?: () => void;
}

export function ProgressDialog({ progressStore, onCancel, ...dialogProps }: ProgressDialogProps) {
  const { t } = useTranslation();
  const isOpen = useHasProgress(progressStore);
  return (
    <Dialog {...dialogProps} isOpen={isOpen} isBackdropInert onClose={onCancel}>
      <ProgressBar label={dialogProps.title} progressStore={progressStore} />
      {onCancel && <Button label={t("common.cancel")} onPress={onCancel} />}
    </Dialog>
  );
}
