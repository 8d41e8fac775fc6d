import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";

type ModalKind = "sheet" | "dialog";

const useOpenModalCounts = create<Record<ModalKind, number>>(() => ({ sheet: 0, dialog: 0 }));

function changeOpenModalCount(kind: ModalKind, change: number): void {
  useOpenModalCounts.setState((counts) => ({ [kind]: counts[kind] + change }));
}

/** Hides each `ModalBackground` of `kind` from screen readers while `isOpen` is true. */
export function useModalRegistration(kind: ModalKind, isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return undefined;
    changeOpenModalCount(kind, 1);
    return () => changeOpenModalCount(kind, -1);
  }, [kind, isOpen]);
}

interface ModalBackgroundProps {
  readonly kind: ModalKind;
  readonly children: ReactNode;
}

/** What a sheet or dialog covers. TalkBack ignores `aria-modal`, so it has to hide itself. */
export function ModalBackground({ kind, children }: ModalBackgroundProps) {
  const isCovered = useOpenModalCounts((counts) => counts[kind] > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
