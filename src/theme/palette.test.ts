import { DARK_PALETTE, LIGHT_PALETTE } from "./palette";

/** WCAG 2 relative luminance of "#RRGGBB". */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(palette) {
  const { tones, toast, tabBar, inverse, media } = palette;
  const textColors = [palette.text, ...Object.values(tones).map(({ text }) => text)];
  return [
    ...[palette.background, palette.surface, palette.field].flatMap((fill) =>
      textColors.map((text) => [text, fill]),
    ),
    ...Object.values(tones).flatMap(({ text, container }) => [
      [text, container],
      [palette.text, container],
    ]),
    ...[toast.text, toast.accentText].map((text) => [text, toast.surface]),
    ...[tabBar.text, tabBar.selectedText].map((text) => [text, tabBar.surface]),
    [palette.secondaryText, tones.accent.container],
    [palette.onAccent, palette.accent],
    [inverse.text, inverse.surface],
    [media.text, media.background],
  ];
}

test.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("text has a contrast of at least 4.5 in the %s theme", (_, palette) => {
  expect(
    listTextPairs(palette).filter(([text, fill]) => computeContrast(text, fill) < 4.5),
  ).toEqual([]);
});
