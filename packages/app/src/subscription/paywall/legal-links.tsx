import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../components/ui/text";
import { LEGAL_DOCUMENTS, openLegalDocument } from "../legal/legal-documents";

/** The links that the stores require beside a subscription offer. */
export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {LEGAL_DOCUMENTS.map((document) => (
        <Pressable
          key={document}
          role="link"
          onPress={() => openLegalDocument(document)}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Text variant="captionLabel" tone="accent">
            {t(`subscription.legal.${document}.title`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    justifyContent: "center",
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
  },
  pressed: { opacity: theme.opacity.pressed },
}));
