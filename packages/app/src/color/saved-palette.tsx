import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { confirmAction } from "../components/ui/dialog-requests";
import { IconButton } from "../components/ui/icon-button";
import { useColorStore } from "./color-store";
import { promptForPaletteName } from "./palette-name";
import { PaletteSection } from "./palette-section";
import {
  addPaletteColor,
  deletePalette,
  type Palette,
  removePaletteColor,
  renamePalette,
} from "./palette-store";
import { SwatchGrid } from "./swatch-grid";

export function SavedPalette({ palette: { id, name, colors } }: { readonly palette: Palette }) {
  const { t } = useTranslation();
  const currentColor = useColorStore((state) => state.color);
  const [isEditing, setIsEditing] = useState(false);

  async function requestRename() {
    const nextName = await promptForPaletteName(t("color.palettes.rename"), name);
    if (nextName !== null) renamePalette(id, nextName);
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t("color.palettes.deleteTitle", { name }),
      message: t("color.palettes.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletePalette(id);
  }

  if (isEditing) {
    const actions = (
      <>
        <IconButton icon={Trash} label={t("color.palettes.delete")} onPress={requestDeletion} />
        <IconButton
          icon={TextCursorInput}
          label={t("color.palettes.rename")}
          onPress={requestRename}
        />
        <IconButton
          icon={Check}
          label={t("common.done")}
          isSelected
          onPress={() => setIsEditing(false)}
        />
      </>
    );
    return (
      <PaletteSection name={name} actions={actions}>
        <SwatchGrid colors={colors} onRemove={(color) => removePaletteColor(id, color)} />
      </PaletteSection>
    );
  }

  const editButton = (
    <IconButton icon={Pencil} label={t("color.palettes.edit")} onPress={() => setIsEditing(true)} />
  );
  const addButton = (
    <IconButton
      icon={Plus}
      label={t("color.palettes.addColor")}
      isDisabled={colors.includes(currentColor)}
      onPress={() => addPaletteColor(id, currentColor)}
    />
  );
  return (
    <PaletteSection name={name} actions={editButton}>
      <SwatchGrid colors={colors} trailing={addButton} />
    </PaletteSection>
  );
}
