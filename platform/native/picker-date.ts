import { parseISO } from "date-fns";

import type { CalendarDate } from "@/model/visit";

/**
 * The pickers take an instant and show its local day. Noon stays on that day even where daylight
 * saving skips midnight, or where JavaScript and the system disagree on a historical offset.
 */
export function convertToPickerDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}
