// Sizes in dp. They are the same in the light and the dark theme.
export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const radius = { sm: 6, md: 10, lg: 14, card: 16, xl: 20, full: 999 };

export const size = {
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 56,
  touchTarget: 44,
  input: 50,
  button: 52,
  header: 56,
  floatingButton: 56,
  /** Bottom padding that keeps content clear of the floating button or a toast. */
  bottomClearance: 88,
  row: 52,
};

// Outfit has no CJK glyphs. Selecting the weight by fontWeight, not by font file, keeps the
// system's fallback font bold in Japanese and Chinese headings.
export const fontFamily = 'Outfit';

export const fontWeight = { regular: '400', medium: '500', semibold: '600', bold: '700' };

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: fontWeight.bold },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: fontWeight.bold },
  title: { fontSize: 20, lineHeight: 28, fontWeight: fontWeight.bold },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: fontWeight.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: fontWeight.semibold },
  body: { fontSize: 16, lineHeight: 23, fontWeight: fontWeight.regular },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: fontWeight.semibold },
  label: { fontSize: 14, lineHeight: 20, fontWeight: fontWeight.medium },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: fontWeight.regular },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: fontWeight.bold },
};

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = typography.body.fontSize * MAX_FONT_SCALE;

/** The system font scale applies up to 200%, and until the text is MAX_SCALED_FONT_SIZE. */
export const getMaxFontScale = variant =>
  Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
