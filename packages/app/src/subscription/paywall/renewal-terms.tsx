import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, ButtonRow } from "../../components/ui/button";
import { Text } from "../../components/ui/text";
import { LEGAL_DOCUMENTS, openLegalDocument } from "../legal/legal-documents";

/** The disclosure and the links that both stores require beside a subscription offer. */
export function RenewalTerms() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text variant="caption" tone="muted">
        {t("subscription.paywall.renewalTerms")}
      </Text>
      <ButtonRow>
        {LEGAL_DOCUMENTS.map((document) => (
          <Button
            key={document}
            variant="outline"
            label={t(`subscription.legal.${document}.title`)}
            isFlexible
            onPress={() => openLegalDocument(document)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ container: { gap: theme.space.md } }));
