import {
  darkColors,
  lightColors,
  mapColors,
  mediaColors,
  radii,
  shadows,
  spacing,
  typography,
} from '@ui/tokens';

const ROOT_FONT_SIZE_PX = 16;

function declareProperties<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const cssName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}-${cssName}: ${formatValue(value)};`;
    })
    .join('');
}

/** The app's tokens as custom properties, such as `--color-text-muted` and `--font-title`. */
export function createTokenStylesheet(): string {
  const properties = [
    declareProperties('color', lightColors),
    declareProperties('map', mapColors),
    declareProperties('media', mediaColors),
    declareProperties('shadow', shadows),
    declareProperties('space', spacing, (value) => `${value}px`),
    declareProperties('radius', radii, (value) => `${value}px`),
    declareProperties(
      'font',
      typography,
      ({ weight, fontSize, lineHeight }) =>
        `${weight} ${fontSize / ROOT_FONT_SIZE_PX}rem/${lineHeight / ROOT_FONT_SIZE_PX}rem var(--typeface)`,
    ),
  ];
  return `:root {${properties.join('')}}
    @media (prefers-color-scheme: dark) { :root {${declareProperties('color', darkColors)}} }`;
}
