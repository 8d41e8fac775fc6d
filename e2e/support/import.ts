import type { Page } from "@playwright/test";

import { pressButton } from "./canvas";

/** Presses the button that opens a picker, and picks `file`. */
export async function selectFile(
  page: Page,
  buttonName: string,
  file: { name: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ ...file, mimeType: "application/octet-stream" });
}
