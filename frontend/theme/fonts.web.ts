import latinExtended400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import latinExtended600 from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import latinExtended800 from '@fontsource/inter/files/inter-latin-ext-800-normal.woff2';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin800 from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import type * as Native from './fonts';

const fontFamily = 'Inter, system-ui, sans-serif';

/** A browser fetches a file only once a character in its range is drawn. Other scripts use the system's font. */
const FILES = [
  {
    unicodeRange: ranges['latin-ext'],
    weights: { 400: latinExtended400, 600: latinExtended600, 800: latinExtended800 },
  },
  { unicodeRange: ranges.latin, weights: { 400: latin400, 600: latin600, 800: latin800 } },
];

export const fonts: typeof Native.fonts = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  heavy: { fontFamily, fontWeight: '800' },
};

export const loadFonts: typeof Native.loadFonts = async () => {
  for (const { unicodeRange, weights } of FILES) {
    for (const [weight, url] of Object.entries(weights)) {
      document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, unicodeRange, display: 'swap' }));
    }
  }
};
