import type { BrushId } from "@filbert/engine/brush/brush-catalog";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/ui/button";
import { Icon } from "../../components/ui/icon";

interface RecentBrushesProps {
  readonly brushIds: readonly BrushId[];
  readonly onSelect: (brushId: BrushId) => void;
}

export function RecentBrushes({ brushIds, onSelect }: RecentBrushesProps) {
  const { t } = useTranslation();
  if (brushIds.length === 0) return null;
  return (
    <View role="group" aria-label={t("brushes.recent")} style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View style={styles.list}>
          <Icon icon={Clock} tone="muted" />
          {brushIds.map((brushId) => (
            <Button
              key={brushId}
              variant="outline"
              label={t(`brushes.names.${brushId}`)}
              onPress={() => onSelect(brushId)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { borderTopColor: theme.colors.border, borderTopWidth: 1, paddingTop: theme.space.sm },
  list: {
    alignItems: "center",
    flexDirection: "row",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
  },
}));
