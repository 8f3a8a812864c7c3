import type { VisitTag } from "@/model/visit";

import type { PictureKind } from "./pictures";
import type { Seed } from "./seed";

type DemoVisit = [
  date: string,
  shrine: string,
  rating: number,
  pictures: PictureKind[],
  notes?: string,
  tags?: VisitTag[],
];

/** Newest first. */
const DEMO_VISITS: DemoVisit[] = [
  [
    "2027-01-03",
    "貴船神社",
    4,
    ["snow", "night", "goshuin"],
    "Snow on the lantern steps. Floated a water fortune and drew great luck.",
    ["omikuji", "new_year"],
  ],
  [
    "2027-01-02",
    "伏見稲荷大社",
    5,
    ["day", "sunset", "goshuin"],
    "Climbed to the summit before the crowds. Warm amazake on the way down.",
    ["new_year"],
  ],
  [
    "2027-01-01",
    "八坂神社",
    5,
    ["sunset", "goshuin"],
    "First visit of the year, just after sunrise.",
    ["omikuji", "new_year"],
  ],
  [
    "2026-11-23",
    "春日大社",
    5,
    ["autumn", "mist", "goshuin"],
    "Deer between the stone lanterns, and the maples at their best.",
  ],
  ["2026-11-23", "石上神宮", 3, [], "Roosters everywhere. The start of the Yamanobe path."],
  [
    "2026-11-22",
    "大神神社",
    4,
    ["mist", "goshuin"],
    "No main hall: the mountain itself is the shrine.",
  ],
  [
    "2026-11-21",
    "住吉大社",
    4,
    ["day"],
    "The arched bridge is steeper than it looks.",
    ["omikuji"],
  ],
  [
    "2026-08-15",
    "嚴島神社",
    5,
    ["sunset", "goshuin"],
    "Walked out to the great torii at low tide.",
  ],
  ["2026-08-14", "吉備津神社", 4, ["day"], "長い回廊を端まで歩いた。"],
  ["2026-08-13", "出雲大社", 5, ["mist", "goshuin"], "Four claps here, not two."],
  ["2026-04-05", "平安神宮", 4, ["spring", "goshuin"], "Weeping cherries in the garden."],
  ["2026-04-04", "北野天満宮", 4, ["spring"], "", ["omikuji"]],
  [
    "2026-04-04",
    "伏見稲荷大社",
    4,
    ["mist", "night"],
    "The gates after dark, with almost nobody around.",
  ],
  [
    "2026-01-02",
    "明治神宮",
    4,
    ["day", "goshuin"],
    "An hour in the queue, and worth it.",
    ["new_year"],
  ],
  ["2025-10-13", "日光東照宮", 5, ["autumn", "goshuin"], "Found the sleeping cat."],
  ["2025-10-12", "氷川神社", 3, []],
  ["2025-10-11", "鶴岡八幡宮", 4, ["sunset"], "A wedding on the dance stage."],
  [
    "2025-07-17",
    "八坂神社",
    5,
    ["night"],
    "Gion Festival: the portable shrines left at dusk.",
    ["festival"],
  ],
  ["2025-05-05", "熊野那智大社", 5, ["mist", "goshuin"], "Up the old stone path in light rain."],
  ["2025-05-04", "熊野本宮大社", 4, ["day"]],
  ["2025-05-03", "熱田神宮", 4, ["goshuin"], "きしめんを食べてから参拝。"],
  ["2024-09-22", "太宰府天満宮", 4, ["day", "goshuin"], "Plum cakes, still warm.", ["omikuji"]],
  ["2024-09-21", "宇佐神宮", 4, []],
  ["2024-02-10", "北海道神宮", 4, ["snow", "goshuin"], "Bought my first goshuin book here."],
  ["2024-02-08", "鹽竈神社", 3, ["snow"], "202 steps, and a view of the bay."],
];

export const DEMO_SEED: Seed = {
  visits: DEMO_VISITS.map(([visitDate, shrine, rating, pictures, notes, tags]) => ({
    shrine,
    visitDate,
    rating,
    pictures,
    notes,
    tags,
  })),
  savedShrines: ["賀茂御祖神社", "松尾大社", "金刀比羅宮", "箱根神社"],
};
