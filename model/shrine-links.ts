import type { Coordinates } from "@/model/geo";
import type { ShrineIdentity } from "@/model/shrine";

function encodeCoordinates({ lat, lng }: Coordinates): string {
  return encodeURIComponent(`${lat},${lng}`);
}

export function createDirectionsUrl(destination: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeCoordinates(destination)}`;
}

export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, "")}`;
}

/** The map link serves people without the app. Only catalogue shrines exist on other phones. */
export function createShareText(shrine: ShrineIdentity): string {
  return [
    [shrine.name, shrine.nameEn].filter(Boolean).join(" / "),
    `https://www.google.com/maps/search/?api=1&query=${encodeCoordinates(shrine)}`,
    ...(shrine.origin === "catalogue" ? [`yashiro://shrine/${encodeURIComponent(shrine.id)}`] : []),
  ].join("\n");
}
