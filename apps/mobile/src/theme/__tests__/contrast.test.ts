import { ACCENTS, themeFor } from '..';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const looks = ['light', 'dark'].flatMap((scheme) => ACCENTS.map((accent) => [scheme, accent]));

test.each(looks)('all text reaches 4.5:1 in %s with the %s accent', (scheme, accentName) => {
  const { colors, accent, tones, labels } = themeFor({ scheme, accentName, bitFont: 'serif' });
  const tints = [...Object.values(tones), ...Object.values(labels)];
  const plain = [colors.text, colors.textSecond, colors.textQuiet];
  const grounds = [colors.page, colors.listPage, colors.card, colors.inset, colors.chip];
  const pairs = [
    ...[...plain, ...tints.map((tint) => tint.text)].flatMap((ink) =>
      [...grounds, accent.highlight].map((ground) => [ink, ground]),
    ),
    ...tints.flatMap((tint) => [tint.text, colors.text].map((ink) => [ink, tint.highlight])),
    [accent.onFill, accent.fill],
    [colors.onBad, colors.bad],
    [colors.text, colors.selectedSegment],
  ];
  expect(pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= 4.5))).toEqual([]);
});

test('no text style is smaller than 12', () => {
  const { type } = themeFor({ scheme: 'light', accentName: 'gold', bitFont: 'serif' });
  expect(Math.min(...Object.values(type).map((style) => style.fontSize))).toBe(12);
});
