import { darkColors, lightColors, mapColors, typography } from './tokens';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineNames(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((fill) => [foreground, fill]));
}

const SURFACES = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS = [
  ...combineNames(['text', 'textMuted', 'accent', 'warning', 'danger'], SURFACES),
  ...combineNames(
    ['text', 'textMuted'],
    ['accentContainer', 'warningContainer', 'dangerContainer'],
  ),
  ['accent', 'accentContainer'],
  ['warning', 'warningContainer'],
  ['danger', 'dangerContainer'],
  ['onPrimary', 'primary'],
  ['accentOnPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onWarning', 'warning'],
  ['onDanger', 'danger'],
  ['onHighlight', 'highlight'],
  ['mapLabel', 'mapLabelHalo'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('a control outline on %s reaches 3:1', (background) => {
    expect(computeContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each([
    ['track', 'trackCasing'],
    ['trackAlternate', 'trackCasing'],
    ['route', 'routeCasing'],
  ])('the %s line or its casing reaches 3:1 on the blank map', (line, casing) => {
    const contrasts = [line, casing].map((name) =>
      computeContrast(mapColors[name], colors.mapBackground),
    );
    expect(Math.max(...contrasts)).toBeGreaterThanOrEqual(3);
  });
});

test('the number on a day marker reaches 4.5:1', () => {
  expect(computeContrast(mapColors.onMarker, mapColors.marker)).toBeGreaterThanOrEqual(4.5);
});

test('no text variant is smaller than 12', () => {
  const fontSizes = Object.values(typography).map((variant) => variant.fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
});
