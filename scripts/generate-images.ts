import { mkdir } from "node:fs/promises";
import sharp, { type Sharp } from "sharp";

import { COLORS, type ThemeColors } from "@/constants/theme";
import { TORII_PATH, TORII_VIEW_BOX_SIZE } from "@/constants/torii";
import type { PinStatus } from "@/model/map";

const OUTPUT_DIRECTORY = "assets/images";
const ICON_SIZE = 1024;
const PIN_SIZE = 40;
const PIN_SCALE_SUFFIXES = { "": 1, "@2x": 2, "@3x": 3 };

type PinStyle = { radius: number; fill: string; stroke: string; toriiColor: string };

/** Returns a torii of `width`, centred on the origin. */
function drawTorii(width: number, color: string): string {
  const offset = -TORII_VIEW_BOX_SIZE / 2;
  const transform = `scale(${width / TORII_VIEW_BOX_SIZE}) translate(${offset} ${offset})`;
  return `<path d="${TORII_PATH}" fill="${color}" fill-rule="evenodd" transform="${transform}"/>`;
}

/** Rasterizes a square of `size` whose centre is the origin of `content`. */
function renderSvg(content: string, size: number, scale: number = 1): Sharp {
  const viewBox = [-size / 2, -size / 2, size, size].join(" ");
  const dimensions = `width="${size * scale}" height="${size * scale}" viewBox="${viewBox}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${content}</svg>`),
  );
}

/** The statuses differ in size and fill as well as in colour. */
function getPinStyles(colors: ThemeColors): Record<PinStatus, PinStyle> {
  const { accent, card, onAccent, raised, saved, textSecondary } = colors;
  return {
    visited: { radius: 16.5, fill: accent, stroke: card, toriiColor: onAccent },
    saved: { radius: 14.5, fill: card, stroke: saved, toriiColor: saved },
    unvisited: { radius: 12, fill: raised, stroke: raised, toriiColor: textSecondary },
  };
}

function drawPin({ radius, fill, stroke, toriiColor }: PinStyle): string {
  return `
    <filter id="shadow"><feDropShadow dx="0" dy="0.5" stdDeviation="0.9" flood-opacity="0.45"/></filter>
    <circle r="${radius + 1}" fill="${stroke}" filter="url(#shadow)"/>
    <circle r="${radius - 1}" fill="${fill}"/>
    ${drawTorii(radius * 1.25, toriiColor)}`;
}

function renderIcons(): Record<string, Sharp> {
  const { light, dark } = COLORS;
  const renderIcon = (widthRatio: number, color: string): Sharp =>
    renderSvg(drawTorii(ICON_SIZE * widthRatio, color), ICON_SIZE);
  // Android's masks leave only a central circle of 61% of an adaptive icon, or 66% of a splash.
  return {
    icon: renderIcon(0.7, light.background).flatten({ background: light.accent }),
    "icon-dark": renderIcon(0.7, dark.accent),
    "adaptive-icon": renderIcon(0.44, light.background),
    "monochrome-icon": renderIcon(0.44, light.card),
    splash: renderIcon(0.7, light.accent),
    "splash-dark": renderIcon(0.7, dark.accent),
  };
}

async function generateImages(): Promise<void> {
  await mkdir(`${OUTPUT_DIRECTORY}/pins`, { recursive: true });
  for (const [name, image] of Object.entries(renderIcons())) {
    await image.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
  for (const [themeName, colors] of Object.entries(COLORS)) {
    for (const [status, style] of Object.entries(getPinStyles(colors))) {
      for (const [suffix, scale] of Object.entries(PIN_SCALE_SUFFIXES)) {
        const filePath = `${OUTPUT_DIRECTORY}/pins/${status}-${themeName}${suffix}.png`;
        await renderSvg(drawPin(style), PIN_SIZE, scale).toFile(filePath);
      }
    }
  }
}

void generateImages();
