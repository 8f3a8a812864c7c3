import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "@/platform/native/date-picker";

// The library's JavaScript runs, including its UTC conversion; only its native side is replaced.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: () => ({ getMaterialColors: () => ({}) }),
  requireNativeView: (_moduleName: string, viewName: string) => viewName,
}));

function renderDatePicker(value = "2026-06-15") {
  const onChange = jest.fn();
  render(
    <DatePicker
      accessibilityLabel="Date"
      value={value}
      formattedValue="15 Jun 2026"
      minDate="1900-01-01"
      language="ja"
      themeName="light"
      onChange={onChange}
    />,
  );
  return onChange;
}

function queryNativeProps(viewName: string) {
  return screen.UNSAFE_queryByType(viewName as never)?.props;
}

if (Platform.OS === "ios") {
  test("shows the date at local noon, from the minimum date on", () => {
    renderDatePicker();
    const { selection, range } = queryNativeProps("DatePickerView")!;

    expect(new Date(selection)).toEqual(new Date(2026, 5, 15, 12));
    expect(new Date(range.start)).toEqual(new Date(1900, 0, 1, 12));
  });

  test("is compact, labelled for VoiceOver and in the app's language", () => {
    renderDatePicker();

    expect(queryNativeProps("DatePickerView")).toMatchObject({
      title: "Date",
      modifiers: expect.arrayContaining([
        expect.objectContaining({ $type: "datePickerStyle", style: "compact" }),
        expect.objectContaining({ $type: "environment", key: "locale", value: "ja" }),
      ]),
    });
  });

  test.each([0, 23])("reports the local day of an instant at %i:30", (hour) => {
    const onChange = renderDatePicker();
    const date = new Date(2026, 0, 1, hour, 30).getTime();
    queryNativeProps("DatePickerView")!.onDateChange({ nativeEvent: { date } });

    expect(onChange).toHaveBeenCalledWith("2026-01-01");
  });
} else {
  const openDialog = () => {
    fireEvent.press(screen.getByRole("button", { name: "Date" }));
    return queryNativeProps("DatePickerDialogView")!;
  };

  test("shows the formatted date and no dialog at first", () => {
    renderDatePicker();

    expect(screen.getByText("15 Jun 2026")).toBeOnTheScreen();
    expect(queryNativeProps("DatePickerDialogView")).toBeUndefined();
  });

  test.each(["2026-06-15", "2026-01-01", "1900-01-01"])("opens on the UTC day %s", (value) => {
    renderDatePicker(value);

    expect(openDialog().initialDate).toBe(Date.parse(`${value}T00:00Z`));
  });

  test("reports the picked UTC day unchanged and closes", () => {
    const onChange = renderDatePicker();
    const { onDateSelected } = openDialog();
    act(() => onDateSelected({ nativeEvent: { date: Date.UTC(2026, 0, 1) } }));

    expect(onChange).toHaveBeenCalledWith("2026-01-01");
    expect(queryNativeProps("DatePickerDialogView")).toBeUndefined();
  });

  test("closes without a change when dismissed", () => {
    const onChange = renderDatePicker();
    const { onDismissRequest } = openDialog();
    act(() => onDismissRequest());

    expect(onChange).not.toHaveBeenCalled();
    expect(queryNativeProps("DatePickerDialogView")).toBeUndefined();
  });
}
