import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useTranslation } from "react-i18next";

import { Row } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";

interface BackupSheetProps {
  readonly isOpen: boolean;
  readonly onBackup: () => void;
  readonly onRestore: () => void;
  readonly onClose: () => void;
}

export function BackupSheet({ isOpen, onBackup, onRestore, onClose }: BackupSheetProps) {
  const { t } = useTranslation();

  function selectAction(startAction: () => void) {
    onClose();
    startAction();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("gallery.backup.title")} layout="rows">
      <Row
        icon={Archive}
        label={t("gallery.backup.backup")}
        description={t("gallery.backup.backupDescription")}
        onPress={() => selectAction(onBackup)}
      />
      <Row
        icon={ArchiveRestore}
        label={t("gallery.backup.restore")}
        description={t("gallery.backup.restoreDescription")}
        onPress={() => selectAction(onRestore)}
      />
    </Sheet>
  );
}
