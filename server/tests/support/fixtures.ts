import { randomUUID } from "node:crypto";
import sharp from "sharp";

/** An instant on one fixed day, for ordering writes. */
export function getInstant(hour: number) {
  return new Date(Date.UTC(2025, 5, 15, hour)).toISOString();
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createVisitInput(overrides = {}) {
  return {
    shrineId: "fushimi-inari-taisha",
    shrineSnapshot: {
      name: "伏見稲荷大社",
      nameEn: "Fushimi Inari Taisha",
      prefectureCode: 26,
      lat: 34.9671,
      lng: 135.7727,
    },
    visitDate: "2025-06-15",
    rating: 4,
    notes: "千本鳥居 at dawn",
    tags: ["goshuin"],
    createdAt: getInstant(9),
    updatedAt: getInstant(9),
    ...overrides,
  };
}

export function createCustomShrineInput(overrides = {}) {
  return {
    name: "山の祠",
    prefectureCode: 26,
    lat: 35.1,
    lng: 135.8,
    updatedAt: getInstant(9),
    ...overrides,
  };
}

/** Noise keeps the encoded size realistic and makes each image differ. */
export function createImage(width = 64, height = 48) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: "gray", noise } });
}

export function createJpeg(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer();
}

/** A Buffer value becomes a file part. Parts keep the order of `parts`. */
export function createForm(parts: Record<string, unknown>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value))
      form.append(name, new Blob([new Uint8Array(value)], { type: "image/jpeg" }), "photo.jpg");
    else if (value !== undefined) form.append(name, String(value));
  }
  return form;
}
