import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ToggleChip } from "../components/ui/toggle-chip";

interface ChoiceGridProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value | null;
  readonly getLabel: (value: Value) => string;
  readonly onChange: (value: Value) => void;
}

/** Radio chips in two columns. */
export function ChoiceGrid<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: ChoiceGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <View key={value} style={styles.cell}>
          <ToggleChip
            role="radio"
            label={getLabel(value)}
            isChecked={value === selectedValue}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  cell: { flexBasis: "40%", flexGrow: 1 },
}));
