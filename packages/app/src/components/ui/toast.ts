import { create } from "zustand";

export interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief notice, in place of the one on screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
