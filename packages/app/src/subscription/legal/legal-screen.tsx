import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/ui/screen";
import { Section } from "../../components/ui/section";
import { Text } from "../../components/ui/text";
import { TIER_LIMITS } from "../tier-limits";
import { LEGAL_DOCUMENTS } from "./legal-documents";

export function LegalScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const document = LEGAL_DOCUMENTS.find((name) => name === params.document);
  if (document === undefined) return <Redirect href="/" />;

  const sections = t(`subscription.legal.${document}.sections`, {
    ...TIER_LIMITS,
    returnObjects: true,
  });
  return (
    <Screen title={t(`subscription.legal.${document}.title`)}>
      {sections.map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <Text>{body}</Text>
        </Section>
      ))}
    </Screen>
  );
}
