import { useTranslation } from "react-i18next";

import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { LEGAL_DOCUMENTS, openLegalDocument } from "../subscription/legal/legal-documents";

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.about")}>
      <Card>
        {LEGAL_DOCUMENTS.map((document) => (
          <Row
            key={document}
            label={t(`subscription.legal.${document}.title`)}
            hasChevron
            onPress={() => openLegalDocument(document)}
          />
        ))}
      </Card>
    </Section>
  );
}
