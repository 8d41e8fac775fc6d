import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackendUnreachableError } from "../backend/send-request";
import { Button, ButtonRow } from "../components/ui/button";
import { Card } from "../components/ui/card";
import { Dialog } from "../components/ui/dialog";
import { SwitchRow } from "../components/ui/switch-row";
import { Text } from "../components/ui/text";
import { showToast } from "../components/ui/toast";
import { GALLERY_QUERY_KEY } from "../gallery/gallery-query";
import { useServices } from "../services/services-context";
import { deleteUserData } from "./delete-user-data";

export function DeleteDataDialog({ onClose }: { readonly onClose: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const [keepArtworks, setKeepArtworks] = useState(true);
  const deletion = useMutation({
    mutationFn: () => deleteUserData(services, { keepArtworks }),
    onSuccess() {
      showToast({ message: t("privacy.deleted") });
      onClose();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY }),
  });
  const isUnreachable = deletion.error instanceof BackendUnreachableError;

  return (
    <Dialog
      isOpen
      title={t("privacy.dialogTitle")}
      message={t("privacy.dialogMessage")}
      onClose={deletion.isPending ? undefined : onClose}
    >
      <Card>
        <SwitchRow
          label={t("privacy.keepArtworks")}
          description={t(keepArtworks ? "privacy.artworksKept" : "privacy.artworksDeleted")}
          value={keepArtworks}
          isDisabled={deletion.isPending}
          onChange={setKeepArtworks}
        />
      </Card>
      {deletion.isError && (
        <Text role="alert" tone="error">
          {t(isUnreachable ? "privacy.needsConnection" : "privacy.failed")}
        </Text>
      )}
      <ButtonRow>
        <Button
          label={t("common.cancel")}
          isFlexible
          isDisabled={deletion.isPending}
          onPress={onClose}
        />
        <Button
          label={t("common.delete")}
          variant="destructive"
          isFlexible
          isPending={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </ButtonRow>
    </Dialog>
  );
}
