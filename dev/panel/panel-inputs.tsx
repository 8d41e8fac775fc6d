import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Switch, Text, View } from "react-native";

export const PANEL_COLORS = {
  background: "#1e2120",
  control: "#434645",
  selectedControl: "#20744a",
  text: "#fafafa",
  mutedText: "#a1a5a4",
};

interface PanelSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps) {
  return (
    <View style={styles.group}>
      <Text role="heading" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

export function PanelRow({ children }: { readonly children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelStatus({ message }: { readonly message: string }) {
  return (
    <Text role="status" style={styles.mutedLabel}>
      {message}
    </Text>
  );
}

/** The fakes are not observable, so each input starts at `initialValue` and keeps its own state. */
interface PanelInputProps<Value> {
  readonly label: string;
  readonly initialValue: Value;
  readonly onChange: (value: Value) => void;
}

/** Returns the props with which an input edits `fake[field]`. */
export function bindField<Fake, Field extends keyof Fake>(fake: Fake, field: Field) {
  return {
    initialValue: fake[field],
    onChange: (value: Fake[Field]) => {
      fake[field] = value;
    },
  };
}

function useInputValue<Value>({ initialValue, onChange }: PanelInputProps<Value>) {
  const [value, setValue] = useState(initialValue);
  function changeValue(nextValue: Value): void {
    setValue(nextValue);
    onChange(nextValue);
  }
  return { value, changeValue };
}

export function PanelChoice<Value extends string>(
  props: PanelInputProps<Value> & { readonly options: readonly Value[] },
) {
  const { value, changeValue } = useInputValue(props);
  return (
    <View role="group" aria-label={props.label} style={styles.group}>
      <Text style={styles.mutedLabel}>{props.label}</Text>
      <PanelRow>
        {props.options.map((option) => (
          <PanelButton
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => changeValue(option)}
          />
        ))}
      </PanelRow>
    </View>
  );
}

export function PanelSwitch(props: PanelInputProps<boolean>) {
  const { value, changeValue } = useInputValue(props);
  return (
    <View style={styles.switchRow}>
      <Text style={styles.label}>{props.label}</Text>
      <Switch aria-label={props.label} value={value} onValueChange={changeValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  switchRow: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    minHeight: 44,
  },
  heading: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: "600" },
  label: { color: PANEL_COLORS.text, fontSize: 13 },
  mutedLabel: { color: PANEL_COLORS.mutedText, fontSize: 13 },
  button: {
    alignItems: "center",
    backgroundColor: PANEL_COLORS.control,
    borderRadius: 8,
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 44,
    paddingHorizontal: 8,
  },
  selected: { backgroundColor: PANEL_COLORS.selectedControl },
  pressed: { opacity: 0.7 },
});
