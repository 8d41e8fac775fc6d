import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { ProgressBar } from "./progress-bar";

interface ProgressDialogProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly message?: string;
  /** The completed fraction, from 0 to 1. */
  readonly fraction: number;
  readonly onCancel?: () => void;
}

export function ProgressDialog({ fraction, onCancel, ...dialogProps }: ProgressDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} isBackdropInert onClose={onCancel}>
      <ProgressBar label={dialogProps.title} fraction={fraction} />
      {onCancel && <Button label={t("common.cancel")} onPress={onCancel} />}
    </Dialog>
  );
}
