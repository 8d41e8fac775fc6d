import { router } from "expo-router";

export const LEGAL_DOCUMENTS = ["terms", "privacy"] as const;

export function openLegalDocument(document: (typeof LEGAL_DOCUMENTS)[number]): void {
  router.navigate({ pathname: "/legal/[document]", params: { document } });
}
