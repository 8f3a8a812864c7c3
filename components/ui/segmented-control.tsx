import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type SegmentedControlProps<Value extends string> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.raised }]}>
              <AppText
                variant={isSelected ? "label" : "body"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.pill },
  target: { flex: 1, padding: SPACING.xs },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
