import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import type { DatePickerProps } from "@/platform/views";

/** A transparent date input lies over the pill, so a click opens the browser's calendar. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, formattedValue, minDate, themeName, onChange } = props;
  return (
    <View style={[styles.pill, { backgroundColor: COLORS[themeName].fill }]}>
      <AppText>{formattedValue}</AppText>
      <input
        type="date"
        className="date-input"
        aria-label={accessibilityLabel}
        value={value}
        min={minDate}
        max="9999-12-31"
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
