import type { ImportPicker } from "@filbert/app/src/import/import-services";

import { MemoryImportFile } from "../fakes/import-services";

/** Resolves with null when the browser's file dialog is canceled. */
export async function pickBrowserFile(mimeTypes: readonly string[]): Promise<File | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = mimeTypes.join(",");
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return input.files?.[0] ?? null;
}

export const browserImportPicker: ImportPicker = {
  async pickFile(source) {
    const file = await pickBrowserFile(source === "photos" ? ["image/*"] : []);
    return file && new MemoryImportFile(file.name, new Uint8Array(await file.arrayBuffer()));
  },
};
