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

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** react-native-web drops the scaling props, so they are read from the nearest React ancestor that has them. */
function readFontScaleLimit(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1] ?? null; fiber !== null; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates a phone's large-text setting, which a browser lacks. */
export function scaleFonts(fontScale: number): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[style*='font-size']")) {
      scaleElement(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
