import { useEffect, useRef, useState, type ComponentRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

/** Width that stays visible before the selected tab, which shows that the strip scrolls. */
const LEADING_MARGIN_PT = 120;

interface TabsProps<Value> {
  /** The accessibility label of the tab list. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A strip of tabs that scrolls to keep the selected one in view. */
export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_MARGIN_PT, 0) });
  }, [selectedOffset]);

  return (
    <View>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} style={styles.list}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
                }
                style={styles.target}
              >
                {({ pressed }) => (
                  <View
                    style={[styles.tab, pressed && styles.pressed, isSelected && styles.selected]}
                  >
                    <Text variant="label" tone={isSelected ? "default" : "muted"}>
                      {option.label}
                    </Text>
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flexDirection: "row", paddingHorizontal: theme.space.lg },
  target: { justifyContent: "center", minHeight: theme.size.control },
  tab: { borderRadius: theme.radius.pill, paddingHorizontal: theme.space.md, paddingVertical: 7 },
  pressed: { backgroundColor: theme.colors.pressedFill },
  selected: { backgroundColor: theme.colors.secondaryFill },
}));
