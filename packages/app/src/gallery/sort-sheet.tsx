import { useTranslation } from "react-i18next";

import { Row } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";
import { SORT_ORDERS, useGallerySortStore } from "./gallery-sort";

interface SortSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function SortSheet({ isOpen, onClose }: SortSheetProps) {
  const { t } = useTranslation();
  const selectedOrder = useGallerySortStore((state) => state.sortOrder);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("gallery.sort.title")} layout="rows">
      {SORT_ORDERS.map((sortOrder) => (
        <Row
          key={sortOrder}
          label={t(`gallery.sort.${sortOrder}`)}
          isSelected={sortOrder === selectedOrder}
          onPress={() => {
            useGallerySortStore.setState({ sortOrder });
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
