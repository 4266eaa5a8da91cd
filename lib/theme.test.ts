import { colors, tones } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))("the %s tone is legible", (_, { foreground, background }) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ["textMuted", "recessed"],
  ["textMuted", "page"],
  ["blueText", "page"],
  ["redDark", "page"],
  ["textMutedOnDark", "navyLight"],
  ["yellow", "navyLight"],
] as const)("%s is legible on %s", (foreground, background) => {
  expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
