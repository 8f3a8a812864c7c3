import { Host, DatePicker as SwiftUiDatePicker } from "@expo/ui/swift-ui";
import { datePickerStyle, environment, labelsHidden, tint } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";

import { COLORS } from "@/constants/theme";
import { convertToCalendarDate } from "@/model/calendar-date";
import { convertToPickerDate } from "@/platform/native/picker-date";
import type { DatePickerProps } from "@/platform/views";

/** The iOS control. Android has no compact date picker and uses date-picker.android.tsx. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, minDate, language, themeName, onChange } = props;
  return (
    <Host matchContents colorScheme={themeName} ignoreSafeArea="all">
      <SwiftUiDatePicker
        title={accessibilityLabel}
        selection={convertToPickerDate(value)}
        range={{ start: convertToPickerDate(minDate) }}
        displayedComponents={["date"]}
        onDateChange={(date) => onChange(convertToCalendarDate(date))}
        modifiers={[
          datePickerStyle("compact"),
          // VoiceOver still reads the hidden title.
          labelsHidden(),
          tint(COLORS[themeName].accent),
          environment("locale", language),
        ]}
      />
    </Host>
  );
}
