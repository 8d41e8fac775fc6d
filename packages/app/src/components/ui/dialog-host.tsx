import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow } from "./button";
import { DialogSurface } from "./dialog";
import {
  clearDialogQueue,
  type ConfirmationRequest,
  type MessageRequest,
  type PromptRequest,
  useDialogQueue,
} from "./dialog-requests";
import { TextField } from "./text-field";

/** Shows the oldest dialog of the queue. */
export function DialogHost() {
  const entry = useDialogQueue((queue) => queue.entries[0]);
  // The recovery screen unmounts the host together with the screens that requested the dialogs.
  useEffect(() => clearDialogQueue, []);
  if (entry === undefined) return null;
  const { id, request } = entry;
  switch (request.kind) {
    case "message":
      return <MessageDialog key={id} {...request} />;
    case "confirmation":
      return <ConfirmationDialog key={id} {...request} />;
    case "prompt":
      return <PromptDialog key={id} {...request} />;
  }
}

function MessageDialog({ title, message, onSettle }: MessageRequest) {
  const { t } = useTranslation();
  return (
    <DialogSurface title={title} message={message} onClose={onSettle}>
      <Button label={t("common.done")} onPress={onSettle} />
    </DialogSurface>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onSettle,
}: ConfirmationRequest) {
  const { t } = useTranslation();
  return (
    <DialogSurface title={title} message={message} onClose={() => onSettle(false)}>
      <ButtonRow>
        <Button
          isFlexible
          label={cancelLabel ?? t("common.cancel")}
          onPress={() => onSettle(false)}
        />
        <Button
          isFlexible
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          onPress={() => onSettle(true)}
        />
      </ButtonRow>
    </DialogSurface>
  );
}

function PromptDialog({ title, label, initialValue = "", maxLength, onSettle }: PromptRequest) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const trimmedText = text.trim();

  function submitText() {
    setWasSubmitted(true);
    if (trimmedText !== "") onSettle(trimmedText);
  }

  return (
    <DialogSurface
      title={title}
      isBackdropInert={text !== initialValue}
      onClose={() => onSettle(null)}
    >
      <TextField
        label={label}
        value={text}
        error={wasSubmitted && trimmedText === "" ? t("common.requiredField") : undefined}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button isFlexible label={t("common.cancel")} onPress={() => onSettle(null)} />
        <Button isFlexible label={t("common.save")} variant="primary" onPress={submitText} />
      </ButtonRow>
    </DialogSurface>
  );
}
