import { create } from "zustand";

interface MessageOptions {
  readonly title: string;
  readonly message?: string;
}

interface ConfirmationOptions extends MessageOptions {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

interface PromptOptions {
  readonly title: string;
  readonly label: string;
  readonly initialValue?: string;
  readonly maxLength?: number;
}

export interface MessageRequest extends MessageOptions {
  readonly kind: "message";
  readonly onSettle: () => void;
}

export interface ConfirmationRequest extends ConfirmationOptions {
  readonly kind: "confirmation";
  readonly onSettle: (isConfirmed: boolean) => void;
}

export interface PromptRequest extends PromptOptions {
  readonly kind: "prompt";
  readonly onSettle: (text: string | null) => void;
}

type DialogRequest = MessageRequest | ConfirmationRequest | PromptRequest;

interface DialogQueue {
  readonly entries: readonly { readonly id: number; readonly request: DialogRequest }[];
}

/** The requested dialogs, oldest first. Only the first one is shown. */
export const useDialogQueue = create<DialogQueue>(() => ({ entries: [] }));

let nextRequestId = 0;

/** Resolves when the message is dismissed. */
export function showMessage(options: MessageOptions): Promise<void> {
  return enqueueDialog<void>((onSettle) => ({ ...options, kind: "message", onSettle }));
}

/** Resolves with true when the action is confirmed. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  return enqueueDialog((onSettle) => ({ ...options, kind: "confirmation", onSettle }));
}

/** Resolves with the trimmed, non-empty text, or with null when canceled. */
export function promptForText(options: PromptOptions): Promise<string | null> {
  return enqueueDialog((onSettle) => ({ ...options, kind: "prompt", onSettle }));
}

/** Removes every dialog without settling its promise. */
export function clearDialogQueue(): void {
  useDialogQueue.setState({ entries: [] });
}

function enqueueDialog<Result>(
  createRequest: (onSettle: (result: Result) => void) => DialogRequest,
): Promise<Result> {
  const id = nextRequestId++;
  return new Promise((resolve) => {
    const request = createRequest((result) => {
      useDialogQueue.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }));
      resolve(result);
    });
    useDialogQueue.setState(({ entries }) => ({ entries: [...entries, { id, request }] }));
  });
}
