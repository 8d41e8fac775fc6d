import { t } from "i18next";

import { promptForText } from "../components/ui/dialog-requests";

const MAX_NAME_LENGTH = 40;

/** Resolves to null when the artist cancels. */
export function promptForPaletteName(title: string, initialValue: string): Promise<string | null> {
  return promptForText({
    title,
    label: t("color.palettes.name"),
    initialValue,
    maxLength: MAX_NAME_LENGTH,
  });
}
