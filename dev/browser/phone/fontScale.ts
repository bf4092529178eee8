import { fontFamilies, typography } from '@ui/tokens';
import { range } from 'd3-array';
import { Dimensions } from 'react-native';

const MAX_SIZE_PX = 80;
const INLINE_FONT_SELECTORS = Object.values(fontFamilies).map((name) => `[style*="${name}"]`);
/** Where the app sets `allowFontScaling={false}`, or draws with SVG. */
const FIXED_TEXT =
  'div:has(> div > .maplibregl-map) *, [role="img"] *, [role="timer"] *, svg, svg *';
const SCALED_TEXT = `:is(${INLINE_FONT_SELECTORS.join()}):not(${FIXED_TEXT})`;

function createScaleRules(fontScale: number): string {
  const textRules = range(1, MAX_SIZE_PX).flatMap((sizePx) =>
    ['font-size', 'line-height'].map(
      (property) =>
        `${SCALED_TEXT}[style*="${property}: ${sizePx}px"] { ${property}: ${sizePx * fontScale}px !important }`,
    ),
  );
  const inputRule = `input, textarea { font-size: ${typography.subtitle.fontSize * fontScale}px !important }`;
  return [...textRules, inputRule].join('\n');
}

/**
 * Returns a setter that imitates the system's text size, which react-native-web ignores. The DOM
 * has no trace of `allowFontScaling` or `adjustsFontSizeToFit`, so such text can come out too large.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentScale = 1;
  // Registered before the app's listeners, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentScale));
  return (fontScale) => {
    currentScale = fontScale;
    styleElement.textContent = fontScale === 1 ? '' : createScaleRules(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
