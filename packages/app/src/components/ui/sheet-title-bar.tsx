import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export const TITLE_BAR_HEIGHT_PT = 56;

export interface SheetTitleBarContent {
  readonly title: string;
  /** Muted text after the title, such as a counter. */
  readonly detail?: string;
  readonly headerActions?: ReactNode;
  /** Marks a subpage: the header gets a back arrow, and Android's Back button calls this. */
  readonly onBack?: () => void;
  readonly onClose: () => void;
}

// The sheet library takes its handle as a component without props, so the content is a context.
export const SheetTitleBarContext = createContext<SheetTitleBarContent | null>(null);

/** The title bar of a sheet, which is also the handle that drags it. */
export function SheetTitleBar() {
  const { t } = useTranslation();
  const content = use(SheetTitleBarContext);
  if (content === null) throw new Error("SheetTitleBar requires a SheetTitleBarContext ancestor");
  const { title, detail, headerActions, onBack, onClose } = content;
  return (
    <View style={styles.header}>
      <View style={styles.dragIndicator} />
      <View style={styles.bar}>
        {onBack && <IconButton icon={ArrowLeft} label={t("common.back")} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.insetTitles]}>
          <Text role="heading" variant="subtitle" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text tone="muted" numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          )}
        </View>
        {headerActions}
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { height: TITLE_BAR_HEIGHT_PT, paddingTop: 6 },
  dragIndicator: {
    alignSelf: "center",
    backgroundColor: theme.colors.secondaryFill,
    borderRadius: theme.radius.pill,
    height: 4,
    width: 36,
  },
  bar: { alignItems: "center", flexDirection: "row", paddingHorizontal: theme.space.xs },
  titles: { alignItems: "baseline", flex: 1, flexDirection: "row", gap: theme.space.sm },
  insetTitles: { paddingLeft: theme.space.md },
  title: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: "55%" },
}));
