import { Dimensions } from "react-native";
import { findAncestorProp } from "./findAncestorProp";

const scaledElements = new WeakSet<Element>();

function scaleElement(element: HTMLElement, fontScale: number): void {
  if (scaledElements.has(element) || element.style.fontSize === "") return;
  scaledElements.add(element);
  const limit = readFontScaleLimit(element);
  for (const property of ["fontSize", "lineHeight"] as const) {
    const size = parseFloat(getComputedStyle(element)[property]);
    element.style[property] = `${size * Math.min(fontScale, limit)}px`;
  }
}

function readFontScaleLimit(element: HTMLElement): number {
  if (findAncestorProp(element, "allowFontScaling") === false) return 1;
  return Number(findAncestorProp(element, "maxFontSizeMultiplier") ?? Infinity);
}

/** Imitates a phone's large-text setting, which a browser lacks. */
export function scaleFonts(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[style*='font-size']")) {
      scaleElement(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
