import { MAX_REPORT_NOTE_LENGTH } from "@filbert/protocol/limits";
import {
  REPORT_REASONS,
  type ReportReason,
  type ReportRequest,
  reportRequestSchema,
} from "@filbert/protocol/reports";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { BackendUnreachableError } from "../backend/send-request";
import { Button } from "../components/ui/button";
import { Sheet } from "../components/ui/sheet";
import { Text } from "../components/ui/text";
import { TextField } from "../components/ui/text-field";
import { showToast } from "../components/ui/toast";
import { useIsLandscape } from "../components/ui/use-is-landscape";
import { useServices } from "../services/services-context";
import { sendReport } from "./assist-api";
import { ChoiceGrid } from "./choice-grid";

interface ReportSheetProps {
  /** The job whose image is reported. The sheet is closed while it is null. */
  readonly jobId: string | null;
  readonly onClose: () => void;
}

function getErrorKey(error: Error) {
  return error instanceof BackendUnreachableError
    ? "assist.needsConnection"
    : "assist.report.failed";
}

export function ReportSheet({ jobId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  // The keyboard leaves little room, so the content above the note is hidden while it is open.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const areReasonsHidden = useIsLandscape() && isKeyboardVisible;
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState("");
  const submission = useMutation({
    mutationFn: (request: ReportRequest) => sendReport(backend, request),
    onSuccess() {
      showToast({ message: t("assist.report.sent") });
      setReason(null);
      setNote("");
      onClose();
    },
  });

  const report = reportRequestSchema.safeParse({ jobId, reason, note }).data;
  const isNoteValid = reportRequestSchema.shape.note.safeParse(note).success;
  const noteError = t("assist.textTooLong", { limit: MAX_REPORT_NOTE_LENGTH });

  function closeSheet(): void {
    submission.reset();
    onClose();
  }

  const footer = (
    <Button
      label={t("assist.report.send")}
      variant="primary"
      isDisabled={report === undefined}
      isPending={submission.isPending}
      onPress={() => report && submission.mutate(report)}
    />
  );

  return (
    <Sheet
      isOpen={jobId !== null}
      title={t("assist.report.title")}
      footer={footer}
      onClose={closeSheet}
    >
      {!isKeyboardVisible && <Text tone="muted">{t("assist.report.description")}</Text>}
      {!areReasonsHidden && (
        <ChoiceGrid
          label={t("assist.report.reason")}
          values={REPORT_REASONS}
          selectedValue={reason}
          getLabel={(value) => t(`assist.report.reasons.${value}`)}
          onChange={setReason}
        />
      )}
      <TextField
        multiline
        label={t("assist.report.note")}
        value={note}
        error={isNoteValid ? undefined : noteError}
        onChangeText={setNote}
      />
      {submission.error && (
        <Text role="alert" tone="error">
          {t(getErrorKey(submission.error))}
        </Text>
      )}
    </Sheet>
  );
}
