import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { useSettingsStore } from "../settings/settings-store";
import { DeleteDataDialog } from "./delete-data-dialog";

/** The whole ID is the bearer token, so only its start is shown. */
const SHORT_ID_LENGTH = 8;

export function PrivacySection() {
  const { t } = useTranslation();
  const anonId = useSettingsStore((settings) => settings.anonId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Section title={t("privacy.title")} footnote={t("privacy.footnote")}>
      <Card>
        <Row label={t("privacy.anonymousId")} value={`${anonId.slice(0, SHORT_ID_LENGTH)}…`} />
        <Row label={t("privacy.deleteMyData")} hasChevron onPress={() => setIsDialogOpen(true)} />
      </Card>
      {isDialogOpen && <DeleteDataDialog onClose={() => setIsDialogOpen(false)} />}
    </Section>
  );
}
