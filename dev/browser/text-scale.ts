import { Dimensions, type TextProps } from "react-native";

type ScalingProps = Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">;

type ReactFiber = { type: unknown; return: ReactFiber | null; memoizedProps: ScalingProps | null };

const SCALED_ATTRIBUTE = "data-scaled-text";
/** React Native for Web gives each Text and TextInput a direction; a nested Text is a span. */
const TEXT_SELECTOR = "[dir='auto'], [dir='auto'] span, textarea, input";

let textScale = 1;

/** React Native for Web drops these props, so they are read from the components above `element`. */
function readScalingProps(element: Element): ScalingProps {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as ReactFiber).return : null;
  let props: ScalingProps = {};
  for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  const outerText = element.parentElement?.closest(TEXT_SELECTOR);
  return outerText ? { ...readScalingProps(outerText), ...props } : props;
}

function calculateScale(element: Element): number {
  const { allowFontScaling, maxFontSizeMultiplier } = readScalingProps(element);
  return allowFontScaling === false ? 1 : Math.min(textScale, maxFontSizeMultiplier || Infinity);
}

function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  if (textScale === 1) return;

  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: calculateScale(element) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    const scaledLineHeight = lineHeight === "normal" ? "normal" : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty("--scaled-font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--scaled-line-height", scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }
}

const observer = new MutationObserver(scaleTexts);

// The browser's `fontScale` is always 1. This listener runs before those of the components.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = textScale;
});

/** Scales font sizes and line heights by `scale`, as a phone's text size setting does. */
export function applyTextScale(scale: number): void {
  if (scale === textScale) return;
  textScale = scale;
  if (scale === 1) observer.disconnect();
  else observer.observe(document.body, { childList: true, subtree: true });
  scaleTexts();
  window.visualViewport?.dispatchEvent(new Event("resize"));
  // A component may choose another font size once it has rendered with the new `fontScale`.
  requestAnimationFrame(scaleTexts);
}
