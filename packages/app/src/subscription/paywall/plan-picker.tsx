import type { Plan } from "@filbert/protocol/entitlement";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { Text } from "../../components/ui/text";
import type { Product } from "../billing";

interface PlanPickerProps {
  readonly products: readonly Product[];
  readonly value: Plan;
  readonly isDisabled: boolean;
  readonly onChange: (plan: Plan) => void;
}

export function PlanPicker({ products, value, isDisabled, onChange }: PlanPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("subscription.paywall.planGroup")} style={styles.group}>
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          isSelected={product.plan === value}
          isDisabled={isDisabled}
          onPress={() => onChange(product.plan)}
        />
      ))}
    </View>
  );
}

interface PlanOptionProps {
  readonly product: Product;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

function PlanOption({ product, isSelected, isDisabled, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const name = t(`subscription.plans.${product.plan}.name`);
  const period = t(`subscription.plans.${product.plan}.period`);
  const price = product.localizedPrice;
  return (
    <Pressable
      role="radio"
      aria-label={t("subscription.paywall.planLabel", { name, price, period })}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        pressed && styles.pressed,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? "accent" : "muted"} />
      <Text>{name}</Text>
      <View style={styles.priceRow}>
        <Text variant="subtitle">{price}</Text>
        <Text variant="caption" tone="muted">
          {period}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.space.sm },
  option: {
    alignItems: "center",
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    borderWidth: 1.5,
    flexDirection: "row",
    gap: theme.space.sm,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  priceRow: {
    alignItems: "baseline",
    columnGap: theme.space.xs,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
  },
  pressed: { backgroundColor: theme.colors.pressedFill },
  selected: { borderColor: theme.colors.accentIcon },
  disabled: { opacity: theme.opacity.disabled },
}));
