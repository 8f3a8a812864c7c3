import { parseISO } from "date-fns";

import { TORII_PATH, TORII_VIEW_BOX_SIZE } from "@/constants/torii";
import type { CalendarDate } from "@/model/visit";

type Palette = {
  sky: [string, string];
  sun: string;
  farHill: string;
  nearHill: string;
  specks?: string;
};

const PALETTES = {
  day: { sky: ["#93BFE4", "#E6F0F2"], sun: "#FFFFFF", farHill: "#7C9F91", nearHill: "#3F6B4A" },
  sunset: { sky: ["#F2A873", "#FBE6C8"], sun: "#FFF3D6", farHill: "#B48B6C", nearHill: "#6B4636" },
  mist: { sky: ["#B9D8CD", "#EEF3EA"], sun: "#F7FAF2", farHill: "#86A995", nearHill: "#2F5E46" },
  night: {
    sky: ["#27305A", "#7A5B7E"],
    sun: "#F6EBC8",
    farHill: "#41405C",
    nearHill: "#1D2B30",
    specks: "#F6EBC8",
  },
  spring: {
    sky: ["#F3C6D4", "#FDF1EE"],
    sun: "#FFFFFF",
    farHill: "#B9B896",
    nearHill: "#6F8A4F",
    specks: "#EE9DB6",
  },
  autumn: {
    sky: ["#F0D9A8", "#FBF1DC"],
    sun: "#FFFAEB",
    farHill: "#D9A05B",
    nearHill: "#7A4A22",
    specks: "#C8552B",
  },
  snow: {
    sky: ["#8FA3BD", "#DDE4EC"],
    sun: "#EEF2F7",
    farHill: "#B6C3D2",
    nearHill: "#F7F9FB",
    specks: "#FFFFFF",
  },
} satisfies Record<string, Palette>;

export type PictureKind = keyof typeof PALETTES | "goshuin";

type PictureSubject = { shrineName: string; visitDate: CalendarDate; variant: number };

const VERMILION = "#D9452B";
const MINCHO_FONTS = "'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Serif CJK JP', serif";

/** Returns a repeatable value between `min` and `max` that differs for neighbouring seeds. */
function pickValue(seed: number, min: number, max: number): number {
  const fraction = Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
  return Math.round(min + fraction * (max - min));
}

function drawTorii(centerX: number, top: number, size: number): string {
  const transform = `translate(${centerX - size / 2} ${top}) scale(${size / TORII_VIEW_BOX_SIZE})`;
  return `<path d="${TORII_PATH}" transform="${transform}" fill="${VERMILION}" fill-rule="evenodd"/>`;
}

function drawSpecks(color: string, variant: number): string {
  return Array.from({ length: 40 }, (_, index) => {
    const seed = variant * 200 + index * 3;
    const [x, y] = [pickValue(seed, 0, 960), pickValue(seed + 1, 0, 480)];
    return `<circle cx="${x}" cy="${y}" r="${pickValue(seed + 2, 2, 5)}" fill="${color}" opacity="0.8"/>`;
  }).join("");
}

function drawLandscape(palette: Palette, variant: number): string {
  const peakY = pickValue(variant + 0.1, 60, 220);
  const toriiSize = pickValue(variant + 0.2, 340, 420);
  const mirror = variant % 2 === 0 ? "" : "translate(960 0) scale(-1 1)";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${palette.sky[0]}"/><stop offset="1" stop-color="${palette.sky[1]}"/>
    </linearGradient>
    <rect width="960" height="720" fill="url(#sky)"/>
    <g transform="${mirror}">
      <circle cx="${pickValue(variant + 0.3, 160, 380)}" cy="170" r="54" fill="${palette.sun}" opacity="0.85"/>
      <path d="M0 400C120 260 240 270 370 400S600 430 700 ${peakY + 110}S880 ${peakY} 960 340V720H0Z" fill="${palette.farHill}"/>
      <path d="M0 520C160 430 300 460 470 520S790 520 960 460V720H0Z" fill="${palette.nearHill}"/>
    </g>
    ${palette.specks ? drawSpecks(palette.specks, variant) : ""}
    ${drawTorii(pickValue(variant + 0.4, 470, 580), 600 - toriiSize, toriiSize)}
  </svg>`;
}

function drawColumn(text: string, x: number, top: number, fontSize: number): string {
  return [...text]
    .map((character, index) => {
      const y = top + (index + 0.88) * fontSize;
      return `<text x="${x}" y="${y}" font-size="${fontSize}">${character}</text>`;
    })
    .join("");
}

function formatKanjiNumber(value: number): string {
  const digits = ["", ..."一二三四五六七八九"];
  const tens = Math.floor(value / 10);
  return `${tens > 1 ? digits[tens] : ""}${tens > 0 ? "十" : ""}${digits[value % 10]}`;
}

function drawGoshuin({ shrineName, visitDate, variant }: PictureSubject): string {
  const nameSize = Math.min(124, 700 / shrineName.length);
  const eraDate = new Intl.DateTimeFormat("ja-u-ca-japanese", { dateStyle: "long" })
    .format(parseISO(visitDate))
    .replace(/\d+/g, (digits) => formatKanjiNumber(Number(digits)));
  const border =
    variant % 3 === 0
      ? `<circle cx="330" cy="480" r="176"/>`
      : `<rect x="170" y="320" width="320" height="320" rx="6"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="660" height="960">
    <rect width="660" height="960" fill="#FAF3E4"/>
    <g opacity="0.72" transform="rotate(${pickValue(variant, -3, 3)} 330 480)">
      <g fill="none" stroke="${VERMILION}" stroke-width="12">${border}</g>
      ${drawTorii(330, 355, 250)}
    </g>
    <g font-family="${MINCHO_FONTS}" font-weight="700" text-anchor="middle" fill="#211C19">
      ${drawColumn("奉拝", 566, 64, 66)}
      ${drawColumn(shrineName, 330, 480 - (nameSize * shrineName.length) / 2, nameSize)}
      ${drawColumn(eraDate, 84, 890 - eraDate.length * 42, 42)}
    </g>
  </svg>`;
}

/** Returns an SVG document that stands for one of the user's photos. */
export function drawPicture(kind: PictureKind, subject: PictureSubject): string {
  return kind === "goshuin" ? drawGoshuin(subject) : drawLandscape(PALETTES[kind], subject.variant);
}
