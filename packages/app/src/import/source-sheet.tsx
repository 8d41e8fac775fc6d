import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";

import { Row } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";
import type { ImportSource } from "./import-services";

interface SourceSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly isPsdAccepted?: boolean;
  readonly onSelect: (source: ImportSource) => void;
  readonly onClose: () => void;
}

/** Asks whether to pick from the photo library or from files. */
export function SourceSheet({ isOpen, title, isPsdAccepted, onSelect, onClose }: SourceSheetProps) {
  const { t } = useTranslation();

  function selectSource(source: ImportSource) {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} layout="rows">
      <Row
        icon={Images}
        label={t("import.sources.photos")}
        description={t("import.sources.photosDescription")}
        onPress={() => selectSource("photos")}
      />
      <Row
        icon={FolderOpen}
        label={t("import.sources.files")}
        description={t(isPsdAccepted ? "import.sources.imageOrPsd" : "import.sources.imageFormats")}
        onPress={() => selectSource("files")}
      />
    </Sheet>
  );
}
