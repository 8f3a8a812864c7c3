import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { convertToCalendarDate } from "@/model/calendar-date";
import { convertToPickerDate } from "@/platform/native/picker-date";
import type { DatePickerProps } from "@/platform/views";

export function DatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, formattedValue, minDate, themeName, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const colors = COLORS[themeName];

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: formattedValue }}
        android_ripple={{ color: colors.separator, foreground: true }}
        style={[styles.trigger, { backgroundColor: colors.fill }]}
        onPress={() => setIsOpen(true)}
      >
        <Text style={[TYPOGRAPHY.row, { color: colors.text }]}>{formattedValue}</Text>
      </Pressable>
      {/* Material's calendar works in UTC days; this wrapper converts from and to local days. */}
      {isOpen && (
        <DateTimePicker
          mode="date"
          presentation="dialog"
          value={convertToPickerDate(value)}
          minimumDate={convertToPickerDate(minDate)}
          accentColor={colors.accent}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(convertToCalendarDate(date));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.thumbnail,
    overflow: "hidden",
  },
});
