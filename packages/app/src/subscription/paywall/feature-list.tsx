import type { LucideIcon } from "lucide-react-native";
import Blend from "lucide-react-native/icons/blend";
import Brush from "lucide-react-native/icons/brush";
import FileStack from "lucide-react-native/icons/file-stack";
import Film from "lucide-react-native/icons/film";
import ImageUp from "lucide-react-native/icons/image-up";
import Layers from "lucide-react-native/icons/layers";
import Scaling from "lucide-react-native/icons/scaling";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import SquareCenterline from "lucide-react-native/icons/square-centerline-dashed-horizontal";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { Section } from "../../components/ui/section";
import { Text } from "../../components/ui/text";
import { PRO_FEATURES, type ProFeature, TIER_LIMITS } from "../tier-limits";

const FEATURE_ICONS: Record<ProFeature, LucideIcon> = {
  brushes: Brush,
  layers: Layers,
  canvasSize: Scaling,
  blendModes: Blend,
  symmetry: SquareCenterline,
  adjustments: SlidersHorizontal,
  fullResolutionExport: ImageUp,
  transparentExport: SquareDashed,
  psdExport: FileStack,
  timelapseVideo: Film,
  studioAssist: WandSparkles,
};

const HIGHLIGHT_ICON_SIZE_PT = 28;

interface FeatureProps {
  readonly feature: ProFeature;
}

export function FeatureList({ firstFeature }: { readonly firstFeature: ProFeature }) {
  const { t } = useTranslation();
  const otherFeatures = PRO_FEATURES.filter((feature) => feature !== firstFeature);
  return (
    <>
      <HighlightedFeature feature={firstFeature} />
      <Section title={t("subscription.paywall.otherFeatures")}>
        {otherFeatures.map((feature) => (
          <FeatureRow key={feature} feature={feature} />
        ))}
      </Section>
    </>
  );
}

function HighlightedFeature({ feature }: FeatureProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.highlight}>
      <Icon icon={FEATURE_ICONS[feature]} tone="accent" size={HIGHLIGHT_ICON_SIZE_PT} />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {t(`subscription.features.${feature}.title`, TIER_LIMITS)}
        </Text>
        <Text>{t(`subscription.features.${feature}.description`, TIER_LIMITS)}</Text>
      </View>
    </View>
  );
}

function FeatureRow({ feature }: FeatureProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Icon icon={FEATURE_ICONS[feature]} tone="accent" />
      <View style={styles.texts}>
        <Text>{t(`subscription.features.${feature}.title`, TIER_LIMITS)}</Text>
        <Text variant="caption" tone="muted">
          {t(`subscription.features.${feature}.description`, TIER_LIMITS)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  highlight: {
    alignItems: "center",
    backgroundColor: theme.colors.selectedFill,
    borderRadius: theme.radius.sheet,
    flexDirection: "row",
    gap: theme.space.lg,
    padding: theme.space.lg,
  },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  texts: { flex: 1 },
}));
