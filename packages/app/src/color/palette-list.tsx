import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Row } from "../components/ui/row";
import { useServices } from "../services/services-context";
import { useColorStore } from "./color-store";
import { promptForPaletteName } from "./palette-name";
import { PaletteSection } from "./palette-section";
import { addPalette, usePaletteStore } from "./palette-store";
import { SavedPalette } from "./saved-palette";
import { SwatchGrid } from "./swatch-grid";

const STARTER_COLORS = [
  // Pigments
  ["#d7352b", "#f07f2a", "#f8ce3c", "#5a9a3c", "#168a7d", "#2450b4", "#6c3d99"],
  // Tints and shades
  ["#8c1c3a", "#f2a1ae", "#fbeab0", "#b5d6a0", "#1d4634", "#8fc7ea", "#172a4d"],
  // Skin and earth tones
  ["#fbe0cc", "#eebb98", "#cf9268", "#c99532", "#a4552f", "#70432a", "#3d271d"],
  // Grays
  ["#ffffff", "#dcdcdc", "#b0b0b0", "#848484", "#595959", "#303030", "#000000"],
].flat();

export function PaletteList() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const palettes = usePaletteStore((state) => state.palettes);

  async function createPalette() {
    const name = await promptForPaletteName(
      t("color.palettes.create"),
      t("color.palettes.defaultName", { number: palettes.length + 1 }),
    );
    if (name !== null)
      addPalette({ id: createId(), name, colors: [useColorStore.getState().color] });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Row icon={Plus} label={t("color.palettes.create")} onPress={createPalette} />
      {palettes.map((palette) => (
        <SavedPalette key={palette.id} palette={palette} />
      ))}
      <PaletteSection name={t("color.palettes.starter")}>
        <SwatchGrid colors={STARTER_COLORS} />
      </PaletteSection>
    </ScrollView>
  );
}
